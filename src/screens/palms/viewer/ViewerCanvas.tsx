import {useCallback, useState} from 'react';
import {ageOn, ageText} from '../../../../rules/ages';
import {dayOf} from '../../../../rules/dates';
import {pointAt, toView} from '../../../../rules/geometry';
import type {Box, Point, Viewport} from '../../../../rules/geometry';
import {eventTitle} from '../../../../rules/labels';
import {
  Caption,
  ContrastTool,
  Tool,
  Tools,
  underCaption,
  underTools,
  ZoomTool,
} from '../../../components/canvas/CanvasControls';
import {Cursor} from '../../../components/canvas/Cursor';
import {MarkerTargets} from '../../../components/canvas/MarkerTargets';
import {PhotoCanvas} from '../../../components/canvas/PhotoCanvas';
import {drawTraces} from '../../../components/canvas/shapes';
import type {LifeTrace} from '../../../components/canvas/shapes';
import {useViewport} from '../../../components/canvas/useViewport';
import {dayText} from '../../../utils/dateText';
import {whenText} from '../EventRow';
import {useCanvasPhoto, type Palm} from '../usePalm';
import {ageAndYear, locate, readAge, readTap, timedLineAt} from './reading';
import type {Reading} from './reading';

type Props = {
  palm: Palm;
  traces: LifeTrace[];
  focus: Box | null;
  reading: Reading | null;
  onRead: (reading: Reading | null) => void;
  enlarged: boolean;
  onEnlarge: (enlarged: boolean) => void;
};

/** The photo with its lines, to be read by tapping or sliding. */
export function ViewerCanvas({
  palm: {image, birthDate, moments},
  traces,
  focus,
  reading,
  onRead,
  enlarged,
  onEnlarge,
}: Props) {
  const photo = useCanvasPhoto(image);
  const controls = useViewport(image, focus);
  const [contrast, setContrast] = useState(false);
  const {viewport} = controls;

  const ages = ageOn(birthDate, dayOf(image.takenAt));
  const caption =
    dayText(image.takenAt) +
    (image.dateGuessed ? ' (guessed)' : ages ? ` · age ${ageText(ages)}` : '');
  const highlightId =
    reading && 'eventId' in reading ? reading.eventId : undefined;
  const highlighted = moments.find(({id}) => id === highlightId);
  const found = locate(reading, traces);
  // Events would crowd every line, so one line carries them: the one being read, else the first.
  const carrier =
    found?.trace ?? traces.find(trace => trace.moments.length > 0);
  const draw = useCallback(
    (view: Viewport) => {
      const thinned = traces.map(trace =>
        trace === carrier
          ? trace
          : {
              ...trace,
              moments: trace.moments.filter(
                ({moment}) => moment.id === highlightId,
              ),
            },
      );
      return drawTraces(thinned, view, {
        highlightId,
        covered: [underTools(view.frame, 3), underCaption(caption)],
      });
    },
    [traces, carrier, highlightId, caption],
  );
  const shapesFor = useCallback((view: Viewport) => draw(view).shapes, [draw]);

  function grab(start: Point<'view'>) {
    const trace = viewport && timedLineAt(traces, viewport, start);
    return trace
      ? {move: (to: Point<'view'>) => onRead(readAge(trace, viewport, to))}
      : undefined;
  }

  return (
    <PhotoCanvas
      {...controls}
      {...{photo, contrast, grab, shapesFor}}
      onTap={at =>
        viewport && onRead(readTap(traces, draw(viewport).labels, viewport, at))
      }>
      {viewport && (
        <MarkerTargets traces={traces} photo={image} viewport={viewport} />
      )}
      {viewport && found && (
        <Cursor
          at={toView(viewport, pointAt(found.trace.path, found.fraction))}
          frame={viewport.frame}
          text={ageAndYear(found.age, birthDate)}
        />
      )}
      <Caption edge="top">{caption}</Caption>
      {enlarged && highlighted?.event && (
        <Caption edge="bottom">
          {`${eventTitle(highlighted.event)} · ${whenText(highlighted.event, highlighted.ages)}`}
        </Caption>
      )}
      <Tools>
        <ContrastTool on={contrast} onPress={() => setContrast(!contrast)} />
        <ZoomTool controls={controls} photo={image} traces={traces} />
        <Tool
          icon={enlarged ? 'fullscreen-exit' : 'fullscreen'}
          label="Large view"
          on={enlarged}
          onPress={() => onEnlarge(!enlarged)}
        />
      </Tools>
    </PhotoCanvas>
  );
}
