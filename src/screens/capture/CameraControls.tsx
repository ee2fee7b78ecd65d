import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {CameraState} from '../../context/camera';
import {usePalette} from '../../theme';
import {useIsSideways} from './PhotoStage';

type Props = {
  camera: CameraState;
  busy: boolean;
  torch: boolean;
  onTorch: (on: boolean) => void;
  onShutter: () => void;
  onLibrary: () => void;
};

const Captioned = ({icon, title}: {icon: IconName; title: string}) => (
  <>
    <Icon name={icon} size={28} tone="onPhoto" />
    <Text variant="caption" tone="onPhoto">
      {title}
    </Text>
  </>
);

export function CameraControls({
  camera,
  busy,
  torch,
  onTorch,
  onShutter,
  onLibrary,
}: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, useIsSideways() && styles.upright]}>
      <Touchable
        aria-label="Library"
        disabled={busy}
        onPress={onLibrary}
        style={styles.side}>
        <Captioned icon="photo-library" title="Library" />
      </Touchable>
      <Touchable
        aria-label="Take photo"
        disabled={busy || camera.status !== 'ready'}
        onPress={onShutter}
        style={[styles.ring, {borderColor: palette.onPhoto}]}>
        <View style={[styles.disc, {backgroundColor: palette.onPhoto}]}>
          {busy && (
            <ActivityIndicator aria-label="Saving" color={palette.photo} />
          )}
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Torch"
        aria-checked={torch}
        disabled={!camera.hasTorch}
        onPress={() => onTorch(!torch)}
        style={styles.side}>
        <Captioned
          icon={torch ? 'flashlight-on' : 'flashlight-off'}
          title="Torch"
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: 18,
  },
  upright: {flex: 1, flexDirection: 'column-reverse'},
  side: {minWidth: 72, alignItems: 'center'},
  ring: {width: 76, height: 76, padding: 4, borderWidth: 4, borderRadius: 38},
  disc: {flex: 1, justifyContent: 'center', borderRadius: 30},
});
