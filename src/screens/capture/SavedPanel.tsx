import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {handNames} from '../../../rules/labels';
import {otherHand, type Hand} from '../../../rules/records';
import {Button, ButtonRow} from '../../components/Button';
import {HandChoice} from '../../components/HandChoice';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useTask} from '../../context/feedback';
import {usePhotoUri, useRecord} from '../../context/records';
import {useServices} from '../../context/services';
import {column, sizes, usePalette} from '../../theme';
import {PhotoStage, useIsSideways} from './PhotoStage';
import type {SavedPhoto} from './useSavePhotos';

type Props = {
  saved: SavedPhoto;
  onOtherHand: (hand: Hand) => void;
  onDetails: () => void;
  onDone: () => void;
};

/** The photo just saved, and what usually comes next. All of it is optional. */
export function SavedPanel({saved, onOtherHand, onDetails, onDone}: Props) {
  const palette = usePalette();
  const sideways = useIsSideways();
  const {records} = useServices();
  const {run} = useTask('The hand was not saved');
  const isDraft = useRecord('client', saved.clientId).data?.isDraft ?? true;
  const stored = useRecord('image', saved.imageId).data?.hand ?? 'unknown';
  // “Other hand” can be tapped before the choice is on disk.
  const [saving, setSaving] = useState<Hand>();
  const hand = saving ?? stored;
  const uri = usePhotoUri(saved.imageId, 'full').data;
  async function setHand(chosen: Hand) {
    setSaving(chosen);
    await run(() =>
      records.save({kind: 'image', id: saved.imageId, fields: {hand: chosen}}),
    );
    setSaving(undefined);
  }

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: palette.photo}]}>
      <PhotoStage
        background={palette.card}
        picture={
          uri && (
            <Image
              source={{uri}}
              accessibilityLabel={`${handNames[hand]}, just saved`}
              resizeMode="contain"
              style={styles.fill}
            />
          )
        }>
        <View style={[styles.sheet, sideways && styles.beside]}>
          <View role="status" style={styles.heading}>
            <Icon name="check-circle" tone="successText" />
            <Text variant="title" style={styles.fill}>
              {isDraft ? 'Saved to a draft client' : 'Photo saved'}
            </Text>
            <Button kind="clear" title="Done" onPress={onDone} />
          </View>
          <HandChoice hideLabel value={hand} onChange={setHand} />
          <ButtonRow>
            <Button
              kind="outline"
              icon="photo-camera"
              title="Other hand"
              onPress={() => onOtherHand(otherHand[hand])}
            />
            {isDraft && (
              <Button icon="edit" title="Add details" onPress={onDetails} />
            )}
          </ButtonRow>
        </View>
      </PhotoStage>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sheet: {...column, gap: sizes.margin, padding: sizes.padding, paddingTop: 6},
  beside: {width: 330},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
