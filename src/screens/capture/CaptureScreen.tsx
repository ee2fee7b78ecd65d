import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {handNames} from '../../../rules/labels';
import type {Hand} from '../../../rules/records';
import {Text} from '../../components/Text';
import {
  prepareShot,
  Viewfinder,
  type CameraState,
  type Shutter,
} from '../../context/camera';
import {toast, useTask} from '../../context/feedback';
import {usePhotoPicker} from '../../context/usePhotoPicker';
import {sizes, usePalette} from '../../theme';
import type {PreparedPhoto} from '../../types/photos';
import type {ScreenProps} from '../../types/routes';
import {CameraControls} from './CameraControls';
import {HandOutline} from './HandOutline';
import {NoCamera} from './NoCamera';
import {PhotoStage} from './PhotoStage';
import {SavedPanel} from './SavedPanel';
import {useSavePhotos, type SavedPhoto} from './useSavePhotos';

const guidance = (hand: Hand) =>
  hand === 'unknown'
    ? 'Fill the outline with the open palm'
    : `${handNames[hand]}: fill the outline`;

export function CaptureScreen({navigation, route}: ScreenProps<'Capture'>) {
  const {clientId, hand = 'unknown'} = route.params ?? {};
  const palette = usePalette();
  const focused = useIsFocused();
  const {pick} = usePhotoPicker();
  const save = useSavePhotos(clientId);
  const {run, busy} = useTask('No photo was taken');
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>({
    status: 'starting',
    hasTorch: false,
  });
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [saved, setSaved] = useState<SavedPhoto>();

  const add = (obtain: () => Promise<PreparedPhoto[]>) =>
    run(async () => {
      const added = await save(await obtain(), hand);
      const last = added.at(-1);
      if (last) {
        navigation.setParams({clientId: last.clientId});
        setSaved(last);
      }
      if (added.length > 1) {
        toast(`${added.length} photos added`);
      }
    });
  const onShutter = () =>
    add(async () => [await prepareShot(shutter.current!)]);
  const onLibrary = () => add(pick);
  const noCamera =
    camera.status === 'denied' || camera.status === 'unavailable';
  const covered = noCamera || saved !== undefined;

  return (
    <View style={[styles.fill, {backgroundColor: palette.photo}]}>
      {/* The camera keeps running under the panel, so the other hand needs no wait. */}
      <View aria-hidden={covered} style={styles.fill}>
        <PhotoStage
          background={palette.photo}
          picture={
            <>
              <Text center tone="onPhoto" style={styles.guidance}>
                {guidance(hand)}
              </Text>
              <View style={styles.fill}>
                <Viewfinder
                  key={attempt}
                  ref={shutter}
                  active={focused}
                  torch={torch && !saved}
                  onState={setCamera}
                />
                <HandOutline left={hand === 'left'} />
              </View>
            </>
          }>
          {!covered && (
            <CameraControls
              {...{camera, busy, torch, onShutter, onLibrary}}
              onTorch={setTorch}
            />
          )}
        </PhotoStage>
      </View>
      {noCamera && !saved && (
        <View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: palette.background},
          ]}>
          <NoCamera
            denied={camera.status === 'denied'}
            onLibrary={onLibrary}
            onRetry={() => setAttempt(attempt + 1)}
          />
        </View>
      )}
      {saved && (
        <SavedPanel
          saved={saved}
          onOtherHand={other => {
            navigation.setParams({hand: other});
            setSaved(undefined);
          }}
          onDetails={() =>
            navigation.replace('ClientEdit', {clientId: saved.clientId})
          }
          onDone={navigation.goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  guidance: {padding: sizes.margin},
});
