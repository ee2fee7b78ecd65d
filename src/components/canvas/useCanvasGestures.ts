import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';
import {Platform, type View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {point} from '../../../rules/geometry';
import type {Point} from '../../../rules/geometry';
import type {ViewportControls} from './useViewport';

type At = Point<'view'>;

/** What one finger holds. A second finger makes it let go with `kept` false. */
export type Drag = {move: (to: At) => void; end?: (kept: boolean) => void};

export type Touches = Pick<ViewportControls, 'pan' | 'zoom'> & {
  onTap?: (at: At) => void;
  /** Where it returns nothing, the finger moves the photo. */
  grab?: (at: At) => Drag | undefined;
};

/** How far a finger may wander during a tap. */
const slack = 7;
const placeOf = ({x, y}: {x: number; y: number}) => point<'view'>(x, y);

export function useCanvasGestures(touches: Touches) {
  const latest = useRef(touches);
  useLayoutEffect(() => {
    latest.current = touches;
  });

  const gesture = useMemo(() => {
    // On phones the worklets plugin gives each callback its own copy of a `let`.
    const touch: {start: At; drag?: Drag; mostFingers: number} = {
      start: point(0, 0),
      mostFingers: 0,
    };
    const letGo = (kept: boolean) => {
      touch.drag?.end?.(kept);
      touch.drag = undefined;
    };
    const pan = Gesture.Pan()
      .withTestId('drag')
      .runOnJS(true)
      .minDistance(slack)
      .averageTouches(true)
      .onBegin(event => {
        touch.start = placeOf(event);
      })
      .onStart(event => {
        if (event.numberOfPointers === 1) {
          touch.drag = latest.current.grab?.(touch.start);
          touch.drag?.move(placeOf(event));
        }
      })
      .onChange(event => {
        if (event.numberOfPointers > 1) {
          letGo(false);
        }
        if (touch.drag) {
          touch.drag.move(placeOf(event));
        } else {
          latest.current.pan(event.changeX, event.changeY);
        }
      })
      .onFinalize((_, completed) => letGo(completed));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({scaleChange, focalX, focalY}) =>
        latest.current.zoom(scaleChange, point(focalX, focalY)),
      );
    const tap = Gesture.Tap()
      .withTestId('tap')
      .runOnJS(true)
      .maxDistance(slack)
      // Aiming at a faint crease takes its time.
      .maxDuration(5000)
      .onTouchesDown(({numberOfTouches}) => {
        touch.mostFingers = numberOfTouches;
      })
      .onEnd((event, completed) => {
        if (completed && touch.mostFingers < 2) {
          latest.current.onTap?.(placeOf(event));
        }
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, []);

  const touchArea = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') {
      return;
    }
    const element = touchArea.current as unknown as HTMLElement;
    function onWheel(event: WheelEvent) {
      event.preventDefault();
      const {left, top} = element.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with Ctrl, in smaller steps.
      latest.current.zoom(
        Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002)),
        point(event.clientX - left, event.clientY - top),
      );
    }
    // React's own wheel listener is passive, and would let the page zoom too.
    element.addEventListener('wheel', onWheel, {passive: false});
    // After a touch the browser clicks, on whatever the tap has just opened there.
    const withoutClick = (event: TouchEvent) =>
      event.cancelable && event.preventDefault();
    element.addEventListener('touchend', withoutClick);
    return () => {
      element.removeEventListener('wheel', onWheel);
      element.removeEventListener('touchend', withoutClick);
    };
  }, []);

  return {gesture, touchArea};
}
