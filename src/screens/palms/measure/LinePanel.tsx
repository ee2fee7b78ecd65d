import {lineTypeNames} from '../../../../rules/labels';
import {withType} from '../../../../rules/lineDraft';
import {lineTypes, type Editable} from '../../../../rules/records';
import {usualScale} from '../../../../rules/scaleOffers';
import {TextField} from '../../../components/TextField';
import {LineChoice} from '../LineChoice';
import type {Editing} from './useEditing';

type Props = {
  editing: Editing;
  profile: Editable<'profile'>;
  labelError?: string;
};

const options = lineTypes.map(lineType => ({
  value: lineType,
  title: lineTypeNames[lineType],
  lineType,
}));

/** The line's type, and a custom line's name. */
export const LinePanel = ({
  editing: {draft, edit},
  profile,
  labelError,
}: Props) => (
  <>
    <LineChoice
      label="Line type"
      options={options}
      value={draft.lineType}
      onChange={type =>
        edit(from => withType(from, type, usualScale(profile, type)))
      }
    />
    {draft.lineType === 'custom' && (
      <TextField
        label="Line name"
        hideLabel
        icon="label-outline"
        placeholder="Line name, such as Sun line"
        value={draft.label}
        onChangeText={label => edit(from => ({...from, label}), 'label')}
        error={labelError}
      />
    )}
  </>
);
