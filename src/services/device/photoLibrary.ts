import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {Problem} from '../../utils/problem';
import type {PhotoLibrary, PickedFile} from './photo.types';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

async function filesFrom(
  picking: Promise<ImagePickerResponse>,
): Promise<PickedFile[]> {
  const {assets = [], errorCode, errorMessage = errorCode} = await picking;
  if (errorCode) {
    throw new Problem(
      errorCode,
      `This device could not provide the photo (${errorMessage}).`,
    );
  }
  return assets.map(({uri = '', fileName}, index) => ({
    // iOS replaces the name with a random one.
    name: (Platform.OS !== 'ios' && fileName) || `Photo ${index + 1}`,
    uri,
    bytes: () => new File(uri).bytes(),
  }));
}

export const photoLibrary: PhotoLibrary = {
  pick: several =>
    filesFrom(
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: several ? 0 : 1,
        // The file as it is: any conversion by the picker drops the date.
        assetRepresentationMode: 'current',
      }),
    ),

  // The picker leaves asking to an app that declares the camera permission.
  shoot: async () =>
    (await VisionCamera.requestCameraPermission())
      ? filesFrom(launchCamera({mediaType: 'photo'}))
      : null,

  release(files) {
    // Android's picker makes a second copy of each file, and does not say where.
    const strays = Paths.cache
      .list()
      .filter(({name}) => name.startsWith(ANDROID_COPY_PREFIX));
    for (const file of [...files.map(({uri}) => new File(uri)), ...strays]) {
      if (file.exists) {
        file.delete();
      }
    }
  },
};
