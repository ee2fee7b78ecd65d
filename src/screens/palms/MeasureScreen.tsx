import {useEffect, useState} from 'react';
import {draftOf, type LineFields} from '../../../rules/lineDraft';
import {lineTypes, type Editable} from '../../../rules/records';
import {usualScale} from '../../../rules/scaleOffers';
import {Unavailable} from '../../components/States';
import {toast} from '../../context/feedback';
import {newId, useProfile} from '../../context/records';
import {useKept} from '../../context/useKeptText';
import type {MeasuredLine} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {DeletedNotice} from '../shared/useLastKnown';
import {Editor} from './measure/Editor';
import type {Tracing} from './measure/useTracing';
import {usePalm, type Palm} from './usePalm';

/** The first of the main lines that this photo lacks, with the practitioner's usual scale. */
function blankLine(
  lines: MeasuredLine[],
  profile: Editable<'profile'>,
): LineFields {
  const lineType =
    lineTypes.find(type => !lines.some(line => line.lineType === type)) ??
    'custom';
  return {
    lineType,
    label: null,
    points: [],
    timelineEnabled: false,
    ...usualScale(profile, lineType),
  };
}

function tracingOf(
  {image: {reference}, lines}: Palm,
  profile: Editable<'profile'>,
  lineId: string | undefined,
): Tracing | undefined {
  const line = lineId
    ? lines.find(each => each.id === lineId)
    : blankLine(lines, profile);
  return (
    line && {
      lineId: lineId ?? newId(),
      opened: {line, reference},
      draft: draftOf(line, reference),
    }
  );
}

export function MeasureScreen({route}: ScreenProps<'Measure'>) {
  const {imageId, lineId} = route.params;
  const {palm, query, deleted} = usePalm(imageId, {outlivesDeletion: true});
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const keeper = useKept<Tracing>(`tracing/${imageId}/${lineId ?? 'new'}`);
  const [start, setStart] = useState<Tracing & {resumed?: boolean}>();
  useEffect(() => {
    if (start?.resumed) {
      toast('Your unsaved tracing is back');
    }
  }, [start]);

  if (!palm) {
    return <Unavailable query={query} what="photo" />;
  }
  if (!profile || !keeper.ready) {
    return (
      <Unavailable query={{...profileQuery, isPending: true}} what="line" />
    );
  }
  if (!start) {
    const first = keeper.kept
      ? {...keeper.kept, resumed: true}
      : tracingOf(palm, profile, lineId);
    if (first) {
      setStart(first);
    }
    return <Unavailable query={query} what="line" />;
  }
  return (
    <>
      {deleted && <DeletedNotice />}
      <Editor {...{palm, profile, start, keeper}} />
    </>
  );
}
