import type {Hand} from '../../rules/records';
import {Segments} from './Choices';

const options = [
  {value: 'left', title: 'Left'},
  {value: 'right', title: 'Right'},
  {value: 'unknown', title: 'Unknown'},
] as const;

export const HandChoice = (props: {
  value: Hand;
  onChange: (hand: Hand) => void;
  hideLabel?: boolean;
}) => <Segments label="Hand" options={options} {...props} />;
