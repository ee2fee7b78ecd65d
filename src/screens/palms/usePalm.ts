import {useMemo} from 'react';
import {today} from '../../../rules/dates';
import {lifeMoments, type LifeMoment} from '../../../rules/moments';
import {inLineOrder} from '../../../rules/records';
import type {CanvasPhoto} from '../../components/canvas/PhotoCanvas';
import {useChildren, usePhotoUri, useRecord} from '../../context/records';
import type {LifeEvent, MeasuredLine, PalmImage} from '../../types/records';
import {photoName} from '../../utils/dateText';
import {useLastKnown} from '../shared/useLastKnown';

/** A photo with all that is drawn on it or listed beside it. */
export type Palm = {
  image: PalmImage;
  lines: MeasuredLine[];
  /** All of the client's photos, this one too. */
  photos: PalmImage[];
  events: LifeEvent[];
  birthDate: string | null;
  moments: LifeMoment[];
};

/** `query` explains a missing `palm` to <Unavailable>. */
export function usePalm(imageId: string, {outlivesDeletion = false} = {}) {
  const imageQuery = useRecord('image', imageId);
  const image = imageQuery.data;
  const clientId = image?.clientId;
  const clientQuery = useRecord('client', clientId);
  const linesQuery = useChildren('line', imageId);
  const photosQuery = useChildren('image', clientId);
  const eventsQuery = useChildren('event', clientId);
  const client = clientQuery.data;
  const birthDate = client?.birthDate ?? null;
  const [photos, events] = [photosQuery.data, eventsQuery.data];
  const lines = useMemo(
    () => linesQuery.data && inLineOrder(linesQuery.data),
    [linesQuery.data],
  );
  const moments = useMemo(
    () => events && lifeMoments(birthDate, events, today()),
    [birthDate, events],
  );
  const current = useMemo(
    (): Palm | undefined =>
      image && client && lines && photos && events && moments
        ? {image, lines, photos, events, birthDate, moments}
        : undefined,
    [image, client, lines, photos, events, birthDate, moments],
  );
  const lastKnown = useLastKnown(current);
  const others = [clientQuery, linesQuery, photosQuery, eventsQuery];
  const waiting = others.find(each => each.error || each.isPending);
  return {
    palm: outlivesDeletion ? lastKnown : current,
    deleted: image === null,
    query: (image && waiting) || imageQuery,
  };
}

/** The thumbnail stands in until the full photo is here, or when it cannot be fetched. */
export function useCanvasPhoto(image: PalmImage) {
  const full = usePhotoUri(image.storageKey, 'full');
  const thumb = usePhotoUri(image.storageKey, 'thumb');
  const photo: CanvasPhoto = {
    width: image.width,
    height: image.height,
    label: photoName(image),
    uri: full.data ?? thumb.data ?? undefined,
    loading: full.isPending,
    failure: full.error && {error: full.error, retry: full.refetch},
  };
  return photo;
}
