import type {AgeScale} from './ageScale';
import {presetNames, presets, presetScale, presetSources} from './geometry';
import type {FateCrossings, Preset} from './geometry';
import {lineName} from './labels';
import type {Editable, LineType} from './records';
import {comparePhotos, type DatedPhoto} from './timeline';

type Profile = Editable<'profile'>;
type Line = Editable<'line'>;

/** The profile's field for the practitioner's own scale. Custom lines have none. */
export const ownScaleField = (lineType: LineType) =>
  lineType === 'custom' ? null : (`${lineType}Scale` as const);

export function ownScale(profile: Profile, lineType: LineType) {
  const field = ownScaleField(lineType);
  return field && profile[field];
}

const evenScale = (profile: Profile): AgeScale => ({
  maxAge: profile.defaultMaxAge,
  interval: profile.defaultInterval,
  pins: [],
});

/** What a new line of this type starts with. */
export const usualScale = (profile: Profile, lineType: LineType) =>
  ownScale(profile, lineType) ?? evenScale(profile);

export const sameScale = (a: AgeScale, b: AgeScale) =>
  a.maxAge === b.maxAge &&
  a.interval === b.interval &&
  a.pins.length === b.pins.length &&
  a.pins.every(
    ({age, fraction}, index) =>
      age === b.pins[index]?.age &&
      Math.abs(fraction - b.pins[index].fraction) < 1e-6,
  );

/** The scale that this line had on the latest earlier photo of the same hand. */
export function lastScale(
  line: Pick<Line, 'lineType' | 'label'>,
  photo: DatedPhoto,
  photos: readonly DatedPhoto[],
  lines: readonly Line[],
): {scale: AgeScale; takenAt: string} | null {
  const namesakes = new Map(
    lines
      .filter(
        other =>
          other.timelineEnabled &&
          other.lineType === line.lineType &&
          lineName(other) === lineName(line),
      )
      .map(other => [other.palmImageId, other]),
  );
  const earlier = photos
    .filter(
      other =>
        other.hand === photo.hand &&
        namesakes.has(other.id) &&
        comparePhotos(other, photo) < 0,
    )
    .sort(comparePhotos)
    .at(-1);
  const found = earlier && namesakes.get(earlier.id);
  if (!found) {
    return null;
  }
  const {maxAge, interval, pins} = found;
  return {scale: {maxAge, interval, pins}, takenAt: earlier.takenAt};
}

export type ScaleOffer = {title: string; source: string; scale: AgeScale};

function crossingsNote({found}: FateCrossings): string {
  if (found.length === 2) {
    return 'Pinned where your head and heart lines cross.';
  }
  return found.length === 1
    ? `Pinned where your ${found[0]} line crosses; the other crossing is estimated.`
    : 'The crossings are estimated. Trace the head and heart lines first to use this palm’s own.';
}

/** The lines on which each preset follows its source. */
const covered: Record<Preset, LineType[]> = {
  even: ['life', 'head', 'heart', 'fate', 'custom'],
  cheiro: ['life', 'head', 'fate'],
  benham: ['life', 'fate'],
};

export function presetOffers(
  profile: Profile,
  lineType: LineType,
  crossed: FateCrossings,
): ScaleOffer[] {
  return presets.map(preset => {
    const notes = [presetSources[preset]];
    if (!covered[preset].includes(lineType)) {
      notes.push('On this line the preset spaces the years evenly.');
    } else if (lineType === 'fate' && preset !== 'even') {
      notes.push(crossingsNote(crossed));
    }
    return {
      title: presetNames[preset],
      source: notes.join(' '),
      scale: presetScale(preset, lineType, crossed, evenScale(profile)),
    };
  });
}
