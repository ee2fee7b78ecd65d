import {useMemo} from 'react';
import {fateCrossings, pathOf} from '../../../../rules/geometry';
import type {Trace} from '../../../../rules/geometry';
import {fieldsOf, type LineDraft} from '../../../../rules/lineDraft';
import type {Editable} from '../../../../rules/records';
import {lastScale, ownScale, presetOffers} from '../../../../rules/scaleOffers';
import type {ScaleOffer} from '../../../../rules/scaleOffers';
import {useClientLines} from '../../../context/records';
import {dayText} from '../../../utils/dateText';
import type {Palm} from '../usePalm';

export const lastTime = 'Last time';

/** Gives the scales that a draft can take: the presets, the practitioner's own, and its own from last time. */
export function useScaleOffers(
  {image, photos}: Palm,
  others: Trace[],
  profile: Editable<'profile'>,
) {
  const clientLines = useClientLines(image.clientId).data;
  return useMemo(
    () =>
      (draft: LineDraft): ScaleOffer[] => {
        const crossed = fateCrossings(
          pathOf(draft.points, image),
          others.map(({line, path}) => ({lineType: line.lineType, path})),
        );
        const offers = presetOffers(profile, draft.lineType, crossed);
        const own = ownScale(profile, draft.lineType);
        const last = lastScale(
          fieldsOf(draft),
          image,
          photos,
          clientLines ?? [],
        );
        if (own) {
          const source = `Your own scale for ${draft.lineType} lines.`;
          offers.push({title: 'My scale', source, scale: own});
        }
        if (last) {
          const source = `The scale that this line had on ${dayText(last.takenAt)}.`;
          offers.push({title: lastTime, source, scale: last.scale});
        }
        return offers;
      },
    [image, photos, others, profile, clientLines],
  );
}
