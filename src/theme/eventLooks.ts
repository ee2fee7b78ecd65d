import type {EventType} from '../../rules/records';
import type {IconName} from '../components/Icon';

/** Each colour carries a white icon at a contrast of 4.5 or more. */
export const eventLooks: Record<EventType, {icon: IconName; color: string}> = {
  marriage: {icon: 'favorite', color: '#c2185b'},
  career: {icon: 'work', color: '#3949ab'},
  health: {icon: 'healing', color: '#00796b'},
  relocation: {icon: 'home', color: '#bf4b00'},
  birth_of_child: {icon: 'child-friendly', color: '#7b1fa2'},
  loss: {icon: 'local-florist', color: '#546e7a'},
  other: {icon: 'star', color: '#6d4c41'},
};
