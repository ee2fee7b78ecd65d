import type {PictureProps} from './Picture';

const fill = {position: 'absolute', width: '100%', height: '100%'} as const;

// The web's Image renders three times and measures itself, which a list of photos cannot afford.
export const Picture = ({uri, fit = 'cover', onError}: PictureProps) => (
  <img
    // A reused element would show the last client's photo until the next is decoded.
    key={uri}
    src={uri}
    alt=""
    decoding="async"
    draggable={false}
    onError={onError}
    style={{...fill, objectFit: fit}}
  />
);
