import type * as Real from 'react-native-image-picker';
import {addTemporary, phone} from './phone';

export const launchImageLibrary: typeof Real.launchImageLibrary =
  async options => {
    phone.picker.options = options;
    return phone.picker.reply;
  };

export const launchCamera: typeof Real.launchCamera = async options =>
  phone.camera.permission === 'authorized'
    ? launchImageLibrary(options)
    : {
        errorCode: 'others',
        errorMessage: 'The camera permission was not obtained.',
      };

/** Has the user pick these files. Android's picker copies each one twice. */
export function willPick(files: Record<string, Uint8Array>) {
  const copy = (content: Uint8Array) =>
    addTemporary(content, 'rn_image_picker_lib_temp_');
  Object.values(files).forEach(copy);
  phone.picker.reply = {
    assets: Object.entries(files).map(([fileName, content]) => ({
      fileName,
      uri: copy(content),
    })),
  };
}
