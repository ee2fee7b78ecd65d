import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {boundsOf, toView, wholePhoto} from '../../../rules/geometry';
import type {Box, Path, Size, Trace, Viewport} from '../../../rules/geometry';
import {sizes} from '../../theme';
import {photoColors} from '../../theme/lines';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ViewportControls} from './useViewport';

type ToolProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  on?: boolean;
};

/** A round button on the photo. */
export const Tool = ({icon, label, on, onPress}: ToolProps) => (
  <Touchable
    role={on === undefined ? 'button' : 'switch'}
    aria-checked={on}
    aria-label={label}
    onPress={onPress}
    style={styles.tool}>
    <View style={[styles.disc, on && styles.on]}>
      <Icon
        name={icon}
        size={20}
        color={on ? photoColors.dark : photoColors.light}
      />
    </View>
  </Touchable>
);

export const Tools = ({children}: {children: ReactNode}) => (
  <View style={styles.tools}>{children}</View>
);

/** The part of the frame under this many tools. */
export const underTools = (frame: Size, count: number): Box => ({
  x: frame.width - count * sizes.touch,
  y: 0,
  width: count * sizes.touch,
  height: sizes.touch - 4,
});

/** The part of the photo that holds these lines; null without any. */
export function partWith(traces: Pick<Trace, 'path'>[]): Box | null {
  const drawn = traces.filter(trace => trace.path.length > 0);
  return drawn.length > 0
    ? boundsOf(drawn.flatMap(trace => trace.path.points))
    : null;
}

export const ContrastTool = (props: Pick<ToolProps, 'on' | 'onPress'>) => (
  <Tool icon="contrast" label="Contrast" {...props} />
);

/** Goes between the whole photo and its lines, or its middle while it has none. */
export function ZoomTool({
  controls: {viewport, show},
  photo,
  traces,
}: {
  controls: ViewportControls;
  photo: Size;
  traces: Trace[];
}) {
  if (
    viewport &&
    viewport.scale > wholePhoto(photo, viewport.frame).scale * 1.01
  ) {
    return (
      <Tool icon="zoom-out" label="Whole photo" onPress={() => show(null)} />
    );
  }
  const [width, height] = [photo.width / 3, photo.height / 3];
  const middle = {x: width, y: height, width, height};
  return (
    <Tool
      icon="zoom-in"
      label="Zoom in"
      onPress={() => show(partWith(traces) ?? middle)}
    />
  );
}

/** A line of text on the photo, which lets touches through. */
export const Caption = ({
  edge,
  children,
}: {
  edge: 'top' | 'belowTools' | 'bottom';
  children: string;
}) => (
  <View style={[styles.caption, styles[edge]]}>
    <Text
      tone="onPhoto"
      variant="caption"
      style={edge === 'top' && styles.figure}
      bold={edge === 'top'}
      maxFontSizeMultiplier={1.25}
      aria-live="polite">
      {children}
    </Text>
  </View>
);

/** Roughly the part of the frame under a top caption. */
export const underCaption = (text: string): Box => ({
  x: 0,
  y: 0,
  width: 26 + text.length * 7,
  height: 36,
});

const HINT_HEIGHT = 33;

/** A hint goes at the foot, unless a line that runs down to the wrist ends there and the top is free. */
export function hintPlace({points}: Path, viewport: Viewport) {
  const {width, height} = viewport.frame;
  const band = (y: number): Box => ({x: 0, y, width, height: HINT_HEIGHT});
  const isFree = ({y}: Box) =>
    points.every(
      each =>
        Math.abs(toView(viewport, each).y - y - HINT_HEIGHT / 2) >
        HINT_HEIGHT * 0.75,
    );
  const [top, foot] = [band(sizes.touch), band(height - HINT_HEIGHT)];
  return !isFree(foot) && isFree(top)
    ? ({edge: 'belowTools', box: top} as const)
    : ({edge: 'bottom', box: foot} as const);
}

const styles = StyleSheet.create({
  tools: {position: 'absolute', top: 0, right: 0, flexDirection: 'row'},
  tool: {alignItems: 'center', justifyContent: 'center'},
  disc: {padding: 8, borderRadius: 18, backgroundColor: photoColors.casing},
  on: {backgroundColor: photoColors.light},
  caption: {
    position: 'absolute',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: sizes.rowRadius,
    backgroundColor: photoColors.casing,
    pointerEvents: 'none',
  },
  top: {top: 9, left: 6, marginRight: 3 * sizes.touch + 6},
  belowTools: {top: sizes.touch, alignSelf: 'center', marginHorizontal: 6},
  figure: {fontSize: 13},
  bottom: {bottom: 6, alignSelf: 'center', marginHorizontal: 6},
});
