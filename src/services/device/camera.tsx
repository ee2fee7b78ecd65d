import {useEffect, useImperativeHandle, useState} from 'react';
import {AppState, Linking, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraSettings, CameraState, ViewfinderProps} from './photo.types';
import {pictures} from './pictures';

const DEVICE_SEARCH_MILLISECONDS = 3000;

export const cameraSettings: CameraSettings = {
  open: () => Linking.openSettings(),
};

function useAccess() {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  // After one refusal Android still reports that it could ask again.
  const [asking, setAsking] = useState(canRequestPermission);
  useEffect(() => {
    if (asking) {
      void requestPermission().finally(() => setAsking(false));
    }
  }, [asking, requestPermission]);
  return {granted: hasPermission, denied: !hasPermission && !asking};
}

function useInForeground() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

export function Viewfinder({ref, active, torch, onState}: ViewfinderProps) {
  const {granted, denied} = useAccess();
  const inForeground = useInForeground();
  const device = useCameraDevice('back');
  const output = usePhotoOutput({containerFormat: 'jpeg', quality: 0.95});
  const [running, setRunning] = useState(false);
  const [failed, setFailed] = useState(false);

  // A device list that is still loading looks the same as one without a camera.
  useEffect(() => {
    if (granted && !device) {
      const timer = setTimeout(
        () => setFailed(true),
        DEVICE_SEARCH_MILLISECONDS,
      );
      return () => clearTimeout(timer);
    }
  }, [granted, device]);

  const hasTorch = running && device?.hasTorch === true;
  const stopped = failed ? 'unavailable' : 'starting';
  const status: CameraState['status'] = denied
    ? 'denied'
    : running
      ? 'ready'
      : stopped;
  useEffect(() => onState({status, hasTorch}), [onState, status, hasTorch]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const {filePath} = await output.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      const uri = `file://${filePath}`;
      return pictures.open(uri).finally(() => pictures.discard(uri));
    },
  }));

  const started = () => {
    setRunning(true);
    setFailed(false);
  };
  const torchMode = torch ? 'on' : 'off';
  return granted && device ? (
    <Camera
      device={device}
      outputs={[output]}
      isActive={active && inForeground}
      // Setting the torch fails on a camera that is stopped or has none.
      torchMode={hasTorch ? torchMode : undefined}
      // A phone held flat over a palm cannot tell which way is up.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={started}
      onStopped={() => setRunning(false)}
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
