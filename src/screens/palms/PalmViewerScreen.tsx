import {useCallback, useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {handNames} from '../../../rules/labels';
import {comparePhotos} from '../../../rules/timeline';
import {IconButton} from '../../components/Button';
import {Unavailable} from '../../components/States';
import {Text} from '../../components/Text';
import {useIsDictating} from '../../context/useDictation';
import type {ScreenProps} from '../../types/routes';
import {usePalm} from './usePalm';
import {Viewer} from './viewer/Viewer';

export function PalmViewerScreen({
  navigation,
  route,
}: ScreenProps<'PalmViewer'>) {
  const {imageId, eventId} = route.params;
  const {palm, query} = usePalm(imageId);
  const [hand, photos] = [palm?.image.hand, palm?.photos];
  // Another photo means another notes field, which would drop the words on their way.
  const dictating = useIsDictating();
  const open = useCallback(
    (id: string) => navigation.setParams({imageId: id}),
    [navigation],
  );

  useLayoutEffect(() => {
    if (!hand || !photos) {
      return;
    }
    const series = photos
      .filter(photo => photo.hand === hand)
      .sort(comparePhotos);
    const at = series.findIndex(photo => photo.id === imageId);
    const stepper = (by: -1 | 1) => {
      const target = series[at + by];
      return (
        <IconButton
          icon={by < 0 ? 'chevron-left' : 'chevron-right'}
          label={`${by < 0 ? 'Previous' : 'Next'} photo of this hand`}
          tone="onPrimary"
          size={30}
          disabled={!target || dictating}
          onPress={() => target && open(target.id)}
        />
      );
    };
    navigation.setOptions({
      title: handNames[hand],
      headerRight: () =>
        series.length > 1 && (
          <View style={styles.steppers}>
            {stepper(-1)}
            <Text tone="onPrimary">{`${at + 1} of ${series.length}`}</Text>
            {stepper(1)}
          </View>
        ),
    });
  }, [navigation, hand, photos, imageId, open, dictating]);

  return palm ? (
    <Viewer
      key={`${imageId} ${eventId}`}
      palm={palm}
      eventId={eventId}
      onReplaced={open}
    />
  ) : (
    <Unavailable query={query} what="photo" />
  );
}

const styles = StyleSheet.create({
  steppers: {flexDirection: 'row', alignItems: 'center'},
});
