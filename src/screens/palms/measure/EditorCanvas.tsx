import {useCallback, useMemo, useState} from 'react';
import {
  lengthPct,
  lengthText,
  pathOf,
  traceOf,
} from '../../../../rules/geometry';
import type {Point, Viewport} from '../../../../rules/geometry';
import {fieldsOf, type LineDraft} from '../../../../rules/lineDraft';
import {
  Caption,
  ContrastTool,
  hintPlace,
  Tools,
  underCaption,
  underTools,
  ZoomTool,
} from '../../../components/canvas/CanvasControls';
import {MarkerTargets} from '../../../components/canvas/MarkerTargets';
import {PhotoCanvas} from '../../../components/canvas/PhotoCanvas';
import {
  drawTraces,
  handleShapes,
  magnifierAt,
  widthShapes,
} from '../../../components/canvas/shapes';
import type {LifeTrace} from '../../../components/canvas/shapes';
import type {Drag} from '../../../components/canvas/useCanvasGestures';
import {useViewport} from '../../../components/canvas/useViewport';
import {lineShapes} from '../../../components/lineShapes';
import {lineColors, photoColors} from '../../../theme/lines';
import {useCanvasPhoto, type Palm} from '../usePalm';
import {heldAt, tappedAt, type Moved, type Tapped} from './editorTouches';
import {hintFor, type Step} from './steps';
import {useStepFocus} from './useStepFocus';

const CLEAR_OF_CONTROLS = 44;

type Props = {
  palm: Palm;
  /** The photo's other lines, drawn thin. */
  others: LifeTrace[];
  step: Step;
  draft: LineDraft;
  selected: number | null;
  onTouched: (outcome: Tapped) => void;
};

/** The photo being measured. A drag stays here until it ends, so that only the canvas redraws meanwhile. */
export function EditorCanvas({
  palm: {image, moments},
  others,
  step,
  draft: settled,
  selected,
  onTouched,
}: Props) {
  const photo = useCanvasPhoto(image);
  const controls = useViewport(
    image,
    useStepFocus(step, settled, image),
    CLEAR_OF_CONTROLS,
  );
  const [contrast, setContrast] = useState(false);
  const [dragged, setDragged] = useState<Moved | null>(null);
  const {viewport} = controls;
  const draft = dragged?.draft ?? settled;
  const stage = viewport && {step, draft: settled, selected, photo, viewport};

  const trace = useMemo(
    () => traceOf(fieldsOf(draft), image, step === 'ages' ? moments : []),
    [draft, image, step, moments],
  );
  const markers = useMemo(
    () => [traceOf(fieldsOf(settled), image)],
    [settled, image],
  );
  const width = useMemo(
    () => pathOf(draft.reference, image),
    [draft.reference, image],
  );
  const length =
    trace.path.length > 0
      ? lengthText(lengthPct(draft.points, draft.reference, image))
      : '';
  const hint = hintFor(step, draft, selected);
  const edited = step === 'width' ? width : trace.path;

  function grab(start: Point<'view'>): Drag | undefined {
    const held = stage && heldAt(stage, start);
    if (!held) {
      return undefined;
    }
    let last: Moved | null = null;
    if (held.index !== undefined) {
      onTouched({select: held.index});
    }
    return {
      move(to) {
        last = held.movedTo(to);
        setDragged(last);
      },
      end(kept) {
        setDragged(null);
        if (kept && last) {
          onTouched({draft: last.draft});
        }
      },
    };
  }

  function onTap(at: Point<'view'>) {
    const outcome = stage && tappedAt(stage, at);
    if (outcome) {
      onTouched(outcome);
    }
  }

  const handles = step !== 'ages' || draft.points.length < 2;
  const shapesFor = useCallback(
    (view: Viewport) => [
      ...others.flatMap(other => lineShapes(other, view, 1.25)),
      ...(step === 'ages' ? [] : widthShapes(width, view)),
      ...drawTraces([trace], view, {
        covered: [
          underTools(view.frame, 2),
          underCaption(length),
          hintPlace(edited, view).box,
        ],
        named: false,
      }).shapes,
      ...(handles
        ? handleShapes(edited, view, step === 'line' ? selected : null)
        : []),
    ],
    [others, step, width, trace, length, handles, edited, selected],
  );
  const color =
    step === 'width' ? photoColors.light : lineColors[draft.lineType];
  const magnifier =
    viewport && dragged
      ? magnifierAt(dragged.at, edited, color, viewport)
      : undefined;

  return (
    <PhotoCanvas
      {...controls}
      {...{photo, shapesFor, magnifier, contrast, grab, onTap}}>
      {viewport && (
        <MarkerTargets traces={markers} photo={image} viewport={viewport} />
      )}
      {dragged ? (
        length !== '' && <Caption edge="bottom">{length}</Caption>
      ) : (
        <>
          {length !== '' && <Caption edge="top">{length}</Caption>}
          {hint && viewport && (
            <Caption edge={hintPlace(edited, viewport).edge}>{hint}</Caption>
          )}
          <Tools>
            <ContrastTool
              on={contrast}
              onPress={() => setContrast(!contrast)}
            />
            <ZoomTool controls={controls} photo={image} traces={[trace]} />
          </Tools>
        </>
      )}
    </PhotoCanvas>
  );
}
