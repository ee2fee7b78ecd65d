import {StyleSheet, View} from 'react-native';
import {lineTypeNames} from '../../../../rules/labels';
import {withType} from '../../../../rules/lineDraft';
import {lineTypes, type Editable} from '../../../../rules/records';
import {usualScale} from '../../../../rules/scaleOffers';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {sizes, usePalette} from '../../../theme';
import {LineSwatch} from '../LineSwatch';
import type {Editing} from './useEditing';

type Props = {
  editing: Editing;
  profile: Editable<'profile'>;
  labelError?: string;
};

/** The line's type, and a custom line's name. */
export function LinePanel({
  editing: {draft, edit},
  profile,
  labelError,
}: Props) {
  const palette = usePalette();
  return (
    <>
      <View role="radiogroup" aria-label="Line type" style={styles.types}>
        {lineTypes.map(type => {
          const chosen = type === draft.lineType;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={chosen}
              aria-label={lineTypeNames[type]}
              onPress={() =>
                edit(from => withType(from, type, usualScale(profile, type)))
              }
              style={[
                styles.type,
                chosen && {
                  backgroundColor: palette.primaryTint,
                  borderColor: palette.primaryText,
                },
              ]}>
              <LineSwatch lineType={type} />
              <Text bold={chosen}>{lineTypeNames[type]}</Text>
            </Touchable>
          );
        })}
      </View>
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
}

const styles = StyleSheet.create({
  types: {flexDirection: 'row', gap: 4},
  type: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.rowRadius,
  },
});
