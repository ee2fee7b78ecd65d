import {counted} from '../../rules/labels';
import {cameraSettings} from '../services/device/camera';
import type {PickedFile} from '../services/device/photo.types';
import {photoLibrary} from '../services/device/photoLibrary';
import {
  justTaken,
  prepareFile,
  prepareTurned,
  type PhotoOrigin,
} from '../services/photos/prepare';
import type {PreparedPhoto} from '../types/photos';
import {messageOf} from '../utils/problem';
import {choose, tell, toast} from './feedback';

/** Prepares one file at a time, to hold one picture in memory, and names those that fail. */
async function prepareAll(files: PickedFile[], origin?: PhotoOrigin) {
  const photos: PreparedPhoto[] = [];
  const failures: string[] = [];
  for (const [index, file] of files.entries()) {
    if (files.length > 1) {
      toast(`Reading photo ${index + 1} of ${files.length}…`);
    }
    try {
      photos.push(await prepareFile(file, origin));
    } catch (error) {
      failures.push(`${file.name}: ${messageOf(error)}`);
    }
  }
  photoLibrary.release(files);
  if (failures.length > 0) {
    void tell(
      `${counted(failures.length, 'file')} not added`,
      failures.join('\n\n'),
    );
  }
  return photos;
}

function reportFailure(error: unknown): PickedFile[] {
  void tell('No photo was added', messageOf(error));
  return [];
}

/** With a limit of 1 the library offers a single choice; otherwise any number. */
const pick = async (limit?: 1) =>
  prepareAll(await photoLibrary.pick(limit !== 1).catch(reportFailure));

async function withoutCamera() {
  const answer = await choose({
    title: 'Camera access is off',
    answers: [
      {value: 'library', title: 'Choose from library', icon: 'photo-library'},
      {value: 'settings', title: 'Open settings', icon: 'settings'},
    ],
  });
  if (answer === 'settings') {
    await cameraSettings.open?.();
  }
  return answer === 'library' ? pick(1) : [];
}

/** Takes one photo with the system's camera. */
async function takeFace(): Promise<PreparedPhoto | null> {
  const files = await photoLibrary.shoot().catch(reportFailure);
  const [photo] = await (files
    ? prepareAll(files, justTaken())
    : withoutCamera());
  return photo ?? null;
}

const picker = {pick, takeFace, turn: prepareTurned};

/** `pick` and `takeFace` show their own failures, and give nothing when cancelled. */
export const usePhotoPicker = () => picker;
