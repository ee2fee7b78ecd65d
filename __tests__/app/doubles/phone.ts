import type {
  CameraOptions,
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';
import type {PermissionStatus} from 'react-native-vision-camera';

// The doubles in this folder stand in for native libraries. `tsc` checks each against the
// library's own declarations; how they behave is taken from reading its native source.

export type Pixels = {width: number; height: number; history: string[]};

const fresh = () => ({
  /** By URI. A test that saves photos puts its device's disk here. */
  files: new Map<string, Uint8Array>(),
  /** What each file written by an image library holds. */
  drawn: new Map<string, Pixels>(),
  /** Native images that have not been released. */
  held: 0,
  camera: {
    permission: 'authorized' as PermissionStatus,
    grants: true,
    exists: true,
    hasTorch: true,
    torchMode: undefined as string | undefined,
    shot: new Uint8Array(),
  },
  picker: {
    reply: {didCancel: true} as ImagePickerResponse,
    options: undefined as CameraOptions | ImageLibraryOptions | undefined,
  },
});

/** The state behind the doubles. */
export const phone = fresh();
export const resetPhone = (state: Partial<typeof phone> = {}) =>
  Object.assign(phone, fresh(), state);

let count = 0;
export function addTemporary(content: Uint8Array, prefix = '') {
  const uri = `file:///cache/${prefix}${++count}`;
  phone.files.set(uri, content);
  return uri;
}

export function contentOf(uri: string) {
  const content = phone.files.get(uri);
  if (!content) {
    throw new Error(`No such file: ${uri}`);
  }
  return content;
}
