import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {limits} from '../../../rules/limits';
import {videoPicture} from './canvasPicture';
import type {CameraSettings, ViewfinderProps} from './photo.types';

/** Torch control is newer than TypeScript's declarations. */
type Torch = {torch?: boolean};

const wanted: MediaStreamConstraints = {
  video: {
    facingMode: 'environment',
    width: {ideal: limits.photoEdge},
    height: {ideal: (limits.photoEdge * 3) / 4},
  },
};

/** A page cannot open the browser's settings. */
export const cameraSettings: CameraSettings = {
  advice: 'Allow the camera in this site’s settings, beside the address bar.',
};

export function Viewfinder({ref, active, torch, onState}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const element = video.current;
    if (!active || !element) {
      return;
    }
    let current = true;
    const opening = navigator.mediaDevices.getUserMedia(wanted);
    async function show(player: HTMLVideoElement) {
      const stream = await opening;
      const [track] = stream.getVideoTracks();
      player.srcObject = stream;
      await player.play();
      const hasTorch = Boolean(
        (track?.getCapabilities?.() as Torch | undefined)?.torch,
      );
      setTorchTrack(hasTorch ? track : undefined);
      return {status: 'ready', hasTorch} as const;
    }
    void show(element)
      .catch(({name}: DOMException) => ({
        status:
          name === 'NotAllowedError'
            ? ('denied' as const)
            : ('unavailable' as const),
        hasTorch: false,
      }))
      .then(state => current && onState(state));
    return () => {
      current = false;
      setTorchTrack(undefined);
      onState({status: 'starting', hasTorch: false});
      opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [active, onState]);

  useEffect(() => {
    void torchTrack?.applyConstraints({
      advanced: [{torch} as Torch & MediaTrackConstraintSet],
    });
  }, [torchTrack, torch]);

  useImperativeHandle(ref, () => ({
    takePicture: async () => videoPicture(video.current!),
  }));

  return <video ref={video} aria-hidden muted playsInline style={fill} />;
}

const fill = {position: 'absolute', width: '100%', height: '100%'} as const;
