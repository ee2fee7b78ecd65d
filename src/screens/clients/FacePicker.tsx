import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {choose, useTask} from '../../context/feedback';
import {usePhotoPicker} from '../../context/usePhotoPicker';
import {sizes} from '../../theme';
import type {PreparedPhoto} from '../../types/photos';
import {Photo} from '../shared/Photo';

/** A new photo, null to remove the saved one, or undefined to leave it. */
export type FaceChange = PreparedPhoto | null | undefined;

type Props = {
  savedKey: string | null;
  change: FaceChange;
  onChange: (change: FaceChange) => void;
};

export function FacePicker({savedKey, change, onChange}: Props) {
  const picker = usePhotoPicker();
  const {run, busy} = useTask('Couldn’t add the face photo');
  const storageKey = change === undefined ? savedKey : null;
  const hasFace = Boolean(change ?? storageKey);

  async function edit() {
    const source = await choose<'camera' | 'library' | 'remove'>({
      title: 'Face photo',
      answers: [
        {value: 'camera', title: 'Camera', icon: 'photo-camera'},
        {value: 'library', title: 'Library', icon: 'photo-library'},
        ...(hasFace
          ? [
              {
                value: 'remove',
                title: 'Remove photo',
                icon: 'delete',
                destructive: true,
              } as const,
            ]
          : []),
      ],
    });
    if (source === 'remove') {
      onChange(savedKey ? null : undefined);
    } else if (source) {
      const photo =
        source === 'camera'
          ? await picker.takeFace()
          : (await picker.pick(1))[0];
      onChange(photo ?? change);
    }
  }

  return (
    <Touchable disabled={busy} onPress={() => run(edit)} style={styles.row}>
      <Photo
        storageKey={storageKey}
        uri={change?.thumbUri}
        icon="add-a-photo"
        style={styles.avatar}
      />
      <View style={styles.texts}>
        <Text variant="title" tone="primaryText">
          {hasFace ? 'Change face photo' : 'Add face photo'}
        </Text>
        <Text variant="caption" tone="secondary">
          Private to your account
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: sizes.avatar,
  },
  texts: {flex: 1},
});
