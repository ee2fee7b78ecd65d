import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import type * as Real from 'react-native-vision-camera';
import {addTemporary, phone} from './phone';

export const VisionCamera: Pick<
  typeof Real.VisionCamera,
  'requestCameraPermission'
> = {
  async requestCameraPermission() {
    // As on Android, a first refusal leaves the permission undetermined.
    if (phone.camera.permission === 'not-determined' && phone.camera.grants) {
      phone.camera.permission = 'authorized';
    }
    return phone.camera.permission === 'authorized';
  },
};

export const useCameraPermission: typeof Real.useCameraPermission = () => {
  const [status, setStatus] = useState(phone.camera.permission);
  const requestPermission = useCallback(async () => {
    const granted = await VisionCamera.requestCameraPermission();
    setStatus(phone.camera.permission);
    return granted;
  }, []);
  return {
    status,
    requestPermission,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
  };
};

const device: Pick<Real.CameraDevice, 'hasTorch'> = {
  get hasTorch() {
    return phone.camera.hasTorch;
  },
};
export const useCameraDevice: typeof Real.useCameraDevice = () =>
  phone.camera.exists ? (device as Real.CameraDevice) : undefined;

const output: Pick<Real.CameraPhotoOutput, 'capturePhotoToFile'> = {
  capturePhotoToFile: async () => ({
    filePath: addTemporary(phone.camera.shot).replace('file://', ''),
  }),
};
export const usePhotoOutput: typeof Real.usePhotoOutput = () =>
  output as Real.CameraPhotoOutput;

export function Camera({
  isActive,
  torchMode,
  onStarted,
  onStopped,
}: Real.CameraViewProps) {
  const announce = useEffectEvent((active: boolean) =>
    (active ? onStarted : onStopped)?.(),
  );
  useEffect(() => announce(isActive), [isActive]);
  useEffect(() => {
    phone.camera.torchMode = torchMode;
  }, [torchMode]);
  return null;
}
