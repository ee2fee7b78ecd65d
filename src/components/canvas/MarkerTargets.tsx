import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {alongText, point, toView} from '../../../rules/geometry';
import type {Size, Trace, Viewport} from '../../../rules/geometry';

/** Further lines are read out when shown by themselves. */
const mostLines = 10;

const Markers = memo(function MarkerViews({
  traces,
  side,
}: {
  traces: Trace[];
  side: number;
}) {
  return traces
    .filter(trace => trace.scale)
    .slice(0, mostLines)
    .flatMap(({line, ticks}) =>
      ticks.map(({age, fraction, at}) => (
        <View
          key={`${line.id} ${age}`}
          accessible
          role="img"
          aria-label={`Age ${age}, ${alongText(line, fraction)}`}
          style={[
            styles.marker,
            {
              left: at.x - side / 2,
              top: at.y - side / 2,
              width: side,
              height: side,
            },
          ]}
        />
      )),
    );
});

/** Gives a screen reader each marker, at its place. A zoom changes one transform and no marker. */
export function MarkerTargets({
  traces,
  photo: {width, height},
  viewport,
}: {
  traces: Trace[];
  photo: Size;
  viewport: Viewport;
}) {
  const origin = toView(viewport, point(0, 0));
  const transform = [
    {translateX: origin.x},
    {translateY: origin.y},
    {scale: viewport.scale},
  ];
  return (
    <View style={[styles.photo, {width, height, transform}]}>
      <Markers traces={traces} side={Math.max(width, height) / 40} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
  marker: {position: 'absolute'},
});
