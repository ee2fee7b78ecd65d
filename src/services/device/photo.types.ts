import type {Ref} from 'react';
import type {PhotoFacts, Size} from '../../../rules/photos';

export type Turn = 'rotate' | 'mirror';

/** Decoded, upright pixels. They are large, so release them when done. */
export type Picture = Size & {
  /** Writes a temporary JPEG, white where the picture is transparent. */
  saveJpeg(size: Size, quality: number): Promise<{uri: string; bytes: number}>;
  release(): void;
};

export type Pictures = {
  /** Without `facts`, the file is a JPEG. `rotate` is a quarter turn clockwise. */
  open(
    uri: string,
    options?: {facts?: PhotoFacts; turn?: Turn},
  ): Promise<Picture>;
  /** Removes a temporary file. */
  discard(uri: string): void;
};

export type PickedFile = {
  name: string;
  uri: string;
  bytes(): Promise<Uint8Array>;
};

/** The system's own screens. Each gives no files when it is cancelled. */
export type PhotoLibrary = {
  pick(several: boolean): Promise<PickedFile[]>;
  /** Null when camera access is denied. */
  shoot(): Promise<PickedFile[] | null>;
  /** Removes the copies that picking made. */
  release(files: PickedFile[]): void;
};

export type CameraState = {
  status: 'starting' | 'ready' | 'denied' | 'unavailable';
  hasTorch: boolean;
};

export type Shutter = {takePicture(): Promise<Picture>};

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  active: boolean;
  torch: boolean;
  /** Must keep its identity between renders. */
  onState(state: CameraState): void;
};

/** How to allow the camera after a refusal: a link, or advice where there can be none. */
export type CameraSettings = {open?: () => Promise<void>; advice?: string};
