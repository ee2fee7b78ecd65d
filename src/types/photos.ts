export type PhotoSize = 'thumb' | 'full';

/** A photo ready to keep: upright, sRGB JPEG without metadata, within the size limits. */
export type PreparedPhoto = {
  /** Temporary files (`file:` on phones, `blob:` in browsers) that saving takes over. */
  uri: string;
  thumbUri: string;
  width: number;
  height: number;
  takenAt: string;
  dateGuessed: boolean;
  source: 'camera' | 'library';
};
