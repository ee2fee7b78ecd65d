import {StateCard} from '../../components/States';

export const ClientListScreen = () => (
  <StateCard
    icon="front-hand"
    message="No clients yet. Capture a hand to start."
  />
);
