import {useNavigation} from '@react-navigation/native';
import {counted} from '../../../rules/labels';
import type {Hand} from '../../../rules/records';
import {choose, toast} from '../../context/feedback';
import {usePhotoPicker} from '../../context/usePhotoPicker';
import {useSavePhotos} from './useSavePhotos';

/** Offers the camera or the library, and adds the photos to this client. */
export function useAddPhotos(clientId: string) {
  const navigation = useNavigation();
  const {pick} = usePhotoPicker();
  const save = useSavePhotos(clientId);

  return async (hand?: Hand) => {
    const source = await choose({
      title: 'Add palm image',
      answers: [
        {value: 'camera', title: 'Camera', icon: 'photo-camera'},
        {value: 'library', title: 'Library', icon: 'photo-library'},
      ],
    });
    if (source === 'camera') {
      navigation.navigate('Capture', {clientId, hand});
    } else if (source === 'library') {
      const saved = await save(await pick(), hand);
      if (saved.length > 0) {
        toast(`${counted(saved.length, 'photo')} added`);
      }
    }
  };
}
