import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {handNames} from '../../../../rules/labels';
import {comparePhotos} from '../../../../rules/timeline';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {sizes} from '../../../theme';
import type {PalmImage} from '../../../types/records';
import {dayText, photoName} from '../../../utils/dateText';
import {Photo} from '../../shared/Photo';
import {FirstFew} from '../EventRow';

const Caption = ({photo}: {photo: PalmImage}) => (
  <View style={styles.fill}>
    <Text variant="caption" tone="secondary">
      {handNames[photo.hand]}
    </Text>
    <Text bold>{dayText(photo.takenAt)}</Text>
    {photo.dateGuessed && (
      <Text variant="caption" tone="secondary">
        Date guessed
      </Text>
    )}
  </View>
);

type Props = {
  label: string;
  photo: PalmImage;
  photos: PalmImage[];
  onChange: (photo: PalmImage) => void;
};

/** Names the photo in one pane, and lets another take its place. */
export function PhotoChoice({label, photo, photos, onChange}: Props) {
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${photoName(photo)}`}
        onPress={() => setChoosing(true)}
        style={[styles.row, styles.fill, styles.current]}>
        <Caption photo={photo} />
        <Icon name="arrow-drop-down" />
      </Touchable>
      {choosing && (
        <Dialog
          title={label}
          onClose={close}
          footer={<Button kind="outline" title="Cancel" onPress={close} />}>
          <FirstFew
            items={[...photos].sort(comparePhotos).reverse()}
            count={20}>
            {other => (
              <Touchable
                key={other.id}
                aria-label={photoName(other)}
                onPress={() => {
                  onChange(other);
                  close();
                }}
                style={styles.row}>
                <Photo storageKey={other.storageKey} style={styles.thumbnail} />
                <Caption photo={other} />
                {other.id === photo.id && (
                  <Icon name="check" tone="primaryText" />
                )}
              </Touchable>
            )}
          </FirstFew>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: sizes.margin},
  fill: {flex: 1},
  current: {gap: 0, paddingHorizontal: sizes.margin, paddingVertical: 6},
  thumbnail: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: sizes.rowRadius,
  },
});
