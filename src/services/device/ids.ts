import {randomUUID} from 'expo-crypto';
import {timeOrderedId} from '../../../rules/ids';

export const newId = () => timeOrderedId(Date.now(), randomUUID());
