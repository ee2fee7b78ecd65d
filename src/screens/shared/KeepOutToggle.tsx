import {ToggleRow} from '../../components/Rows';

/** Offered wherever a photo joins a client who contributes. */
export const KeepOutToggle = (props: {
  value: boolean;
  onChange: (keptOut: boolean) => void;
}) => (
  <ToggleRow
    title="Keep out of the pool"
    detail="This client’s palms are shared. Keep out a photo that shows a face or anything private."
    {...props}
  />
);
