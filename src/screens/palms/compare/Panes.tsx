import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {palmView, sameScaleFor, type Pair} from '../../../../rules/compare';
import {fromView, point, traceOf, wholePhoto} from '../../../../rules/geometry';
import type {Size, Viewport} from '../../../../rules/geometry';
import {
  ContrastTool,
  Tool,
  Tools,
  underTools,
} from '../../../components/canvas/CanvasControls';
import {PhotoCanvas} from '../../../components/canvas/PhotoCanvas';
import {drawTraces} from '../../../components/canvas/shapes';
import {useViewport} from '../../../components/canvas/useViewport';
import type {ViewportControls} from '../../../components/canvas/useViewport';
import {usePalette} from '../../../theme';
import type {MeasuredLine, PalmImage} from '../../../types/records';
import {useCanvasPhoto} from '../usePalm';

export type Side = {photo: PalmImage; lines: MeasuredLine[]};

type PaneProps = Side & {
  link: ViewportControls;
  /** The sheet that `link` moves over. */
  sheet: Size;
  matched: boolean;
  showLines: boolean;
  contrast: boolean;
};

/** The pane's opening view lies in the middle of the sheet, and moves as the sheet does. */
function follow(opening: Viewport, link: Viewport, sheet: Size): Viewport {
  const {frame} = link;
  const centre = point<'view'>(
    link.centre.x - (sheet.width - frame.width) / 2,
    link.centre.y - (sheet.height - frame.height) / 2,
  );
  return {
    centre: fromView(opening, centre),
    scale: opening.scale * link.scale,
    frame,
  };
}

function Pane({
  photo,
  lines,
  link,
  sheet,
  matched,
  showLines,
  contrast,
}: PaneProps) {
  const canvasPhoto = useCanvasPhoto(photo);
  const traces = useMemo(
    () =>
      showLines
        ? lines.map(line =>
            traceOf<never>({...line, timelineEnabled: false}, photo),
          )
        : [],
    [showLines, lines, photo],
  );
  const frame = link.viewport?.frame;
  const opening =
    frame &&
    (matched ? palmView(photo, lines, frame) : wholePhoto(photo, frame));
  const viewport =
    opening && link.viewport ? follow(opening, link.viewport, sheet) : null;
  const shapesFor = useCallback(
    (view: Viewport) =>
      drawTraces(traces, view, {covered: [underTools(view.frame, 2)]}).shapes,
    [traces],
  );
  return (
    <PhotoCanvas
      {...link}
      {...{viewport, shapesFor, contrast}}
      photo={canvasPhoto}
    />
  );
}

/** Two photos side by side, which zoom and move as one. */
export function Panes({
  sides,
  showLines,
}: {
  sides: Pair<Side>;
  showLines: boolean;
}) {
  const palette = usePalette();
  const [contrast, setContrast] = useState(false);
  const [frame, setFrame] = useState({width: 1, height: 1});
  const matched = sameScaleFor([sides[0].photo, sides[1].photo]);
  // Matched palms open close up, so their sheet leaves room to zoom out to the fingers.
  const margin = matched ? 1 : 0;
  const sheet = {
    width: frame.width * (1 + 2 * margin),
    height: frame.height * (1 + 2 * margin),
  };
  const middle = useMemo(
    () => ({x: frame.width * margin, y: frame.height * margin, ...frame}),
    [frame, margin],
  );
  const controls = useViewport(sheet, middle, 0);
  const link = {
    ...controls,
    setFrame(size: Size) {
      setFrame(size);
      controls.setFrame(size);
    },
  };
  return (
    <View style={[styles.panes, {backgroundColor: palette.border}]}>
      {sides.map((side, index) => (
        <Pane
          key={`${index} ${side.photo.id}`}
          {...side}
          {...{link, sheet, matched, showLines, contrast}}
        />
      ))}
      <Tools>
        <ContrastTool on={contrast} onPress={() => setContrast(!contrast)} />
        <Tool
          icon="center-focus-strong"
          label="Reset zoom"
          onPress={() => link.show(middle)}
        />
      </Tools>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: 2},
});
