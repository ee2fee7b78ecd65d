import {localMoment} from '../../../rules/dates';
import {limits} from '../../../rules/limits';
import {
  fitWithin,
  inspectPhoto,
  isRefusal,
  photoRefusals,
  takenAtOf,
  type PhotoRefusal,
} from '../../../rules/photos';
import type {PreparedPhoto} from '../../types/photos';
import {Problem} from '../../utils/problem';
import type {PickedFile, Picture, Shutter, Turn} from '../device/photo.types';
import {pictures} from '../device/pictures';

export type PhotoOrigin = Pick<
  PreparedPhoto,
  'takenAt' | 'dateGuessed' | 'source'
>;

/** The first keeps fine creases. The second is for noise so dense that it passes the upload limit. */
const QUALITIES = [0.9, 0.6];
const THUMBNAIL_QUALITY = 0.8;

const refuse = ({code, message}: PhotoRefusal) => new Problem(code, message);

async function saveFull(picture: Picture) {
  const size = fitWithin(picture, limits.photoEdge);
  for (const quality of QUALITIES) {
    const {uri, bytes} = await picture.saveJpeg(size, quality);
    if (bytes <= limits.photoBytes) {
      return {uri, ...size};
    }
    pictures.discard(uri);
  }
  throw refuse(photoRefusals.bytes);
}

async function prepare(
  picture: Picture,
  origin: PhotoOrigin,
): Promise<PreparedPhoto> {
  try {
    const [full, thumbnail] = await Promise.all([
      saveFull(picture),
      picture.saveJpeg(
        fitWithin(picture, limits.thumbnailEdge),
        THUMBNAIL_QUALITY,
      ),
    ]);
    return {...full, thumbUri: thumbnail.uri, ...origin};
  } finally {
    picture.release();
  }
}

export const justTaken = (): PhotoOrigin => ({
  takenAt: localMoment(new Date()),
  dateGuessed: false,
  source: 'camera',
});

export const prepareShot = async (shutter: Shutter) =>
  prepare(await shutter.takePicture(), justTaken());

export async function prepareFile(file: PickedFile, origin?: PhotoOrigin) {
  const facts = inspectPhoto(await file.bytes());
  if (isRefusal(facts)) {
    throw refuse(facts);
  }
  const picture = await pictures.open(file.uri, {facts}).catch(() => {
    throw refuse(photoRefusals.damaged);
  });
  return prepare(
    picture,
    origin ?? {...takenAtOf(facts.exif, file.name), source: 'library'},
  );
}

export const prepareTurned = async (
  uri: string,
  origin: PhotoOrigin,
  turn: Turn,
) => prepare(await pictures.open(uri, {turn}), origin);

export const discardPrepared = ({uri, thumbUri}: PreparedPhoto) =>
  [uri, thumbUri].forEach(pictures.discard);
