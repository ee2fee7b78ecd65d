import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {
  centreOf,
  clamp,
  labelSizes,
  layOutLabels,
  traceOf,
  wholePhoto,
} from '../../rules/geometry';
import type {TracedLine} from '../../rules/geometry';
import {labelShapes, lineShapes} from './lineShapes';
import type {Shape} from './lineShapes';

type Props = {
  lines: TracedLine[];
  /** The size at which the whole photo is shown. */
  width: number;
  height: number;
  /** Adds names and age timelines, for a photo shown large. */
  labelled?: boolean;
};

function SvgShape({shape}: {shape: Shape}) {
  switch (shape.kind) {
    case 'stroke':
      return (
        <Path
          d={shape.runs
            .map(run => `M${run.map(({x, y}) => `${x} ${y}`).join('L')}`)
            .join('')}
          fill="none"
          stroke={shape.color}
          strokeWidth={shape.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'disc':
      return (
        <Circle
          cx={shape.at.x}
          cy={shape.at.y}
          r={shape.radius}
          fill={shape.color}
        />
      );
    case 'plate':
      return (
        <G>
          <Rect {...shape.box} rx={6} fill={shape.color} />
          <Text
            x={centreOf(shape.box).x}
            y={centreOf(shape.box).y + 0.355 * labelSizes.font}
            fill={shape.textColor}
            fontFamily="Roboto, sans-serif"
            fontSize={labelSizes.font}
            fontWeight="bold"
            textAnchor="middle">
            {shape.text}
          </Text>
        </G>
      );
  }
}

/** A photo's lines, laid over it from its top left corner. It holds no GPU context, so lists can have many. */
export const LinesOverlay = memo(function Overlay({
  lines,
  width,
  height,
  labelled = false,
}: Props) {
  const size = {width, height};
  const viewport = wholePhoto(size, size);
  const traces = lines.map(line =>
    traceOf(labelled ? line : {...line, timelineEnabled: false}, size),
  );
  const strokeWidth = clamp(Math.max(width, height) / 110, 1.25, 2.5);
  const shapes = labelShapes(
    labelled ? layOutLabels(traces, viewport) : [],
    traces.flatMap(trace => lineShapes(trace, viewport, strokeWidth)),
  ).filter(shape => shape.kind !== 'stroke' || shape.runs.length > 0);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => (
          <SvgShape key={index} shape={shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
