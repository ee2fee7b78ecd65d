import {useCallback, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import isEqual from 'fast-deep-equal';
import {pathOf, traceOf} from '../../../../rules/geometry';
import {partWith} from '../../../components/canvas/CanvasControls';
import {sizes, usePalette} from '../../../theme';
import {ConflictNotice} from '../../shared/ConflictNotice';
import {CanvasLayout} from '../CanvasLayout';
import type {Palm} from '../usePalm';
import {EventsOnLines} from './EventsOnLines';
import {LinesBar} from './LinesBar';
import {LinesCard} from './LinesCard';
import {PhotoDetails} from './PhotoDetails';
import type {Reading} from './reading';
import {ReadingCard} from './ReadingCard';
import {ViewerCanvas} from './ViewerCanvas';

type Props = {
  palm: Palm;
  /** The event to highlight at first. */
  eventId?: string;
  onReplaced: (imageId: string) => void;
};

export function Viewer({palm, eventId, onReplaced}: Props) {
  const {image, lines, moments, events, birthDate} = palm;
  const palette = usePalette();
  const {height} = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const [aloneId, setAloneId] = useState<string | null>(null);
  const [enlarged, setEnlarged] = useState(false);
  const [reading, setReading] = useState<Reading | null>(
    eventId ? {eventId} : null,
  );

  const all = useMemo(
    () => lines.map(line => traceOf(line, image, moments)),
    [lines, image, moments],
  );
  const alone = all.find(({line}) => line.id === aloneId);
  const traces = useMemo(() => (alone ? [alone] : all), [alone, all]);
  const timed = traces.filter(trace => trace.scale);
  // At the size of the whole photo, only one long age timeline can be read.
  const long = Math.max(image.width, image.height) / 2;
  const crowded =
    timed.length > 1 || timed.some(({path}) => path.length < long);
  const palmWidth = {path: pathOf(image.reference ?? [], image)};
  const focus =
    alone || enlarged || eventId || crowded
      ? partWith(alone ? traces : [...traces, palmWidth])
      : null;

  const onRead = useCallback((next: Reading | null) => {
    setReading(last => (isEqual(last, next) ? last : next));
    if (next) {
      scroll.current?.scrollTo({y: 0, animated: false});
    }
  }, []);

  return (
    <CanvasLayout
      panelHeight={enlarged ? undefined : Math.round(height * 0.36)}
      canvas={
        <ViewerCanvas
          {...{palm, traces, focus, reading, onRead, enlarged}}
          onEnlarge={setEnlarged}
        />
      }>
      <LinesBar
        imageId={image.id}
        lines={lines}
        aloneId={alone ? aloneId : null}
        onChange={setAloneId}
      />
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        style={[
          {backgroundColor: palette.background},
          enlarged && styles.hidden,
        ]}
        contentContainerStyle={styles.cards}>
        {reading && <ReadingCard {...{palm, traces, reading, onRead}} />}
        <ConflictNotice kind="image" record={image} />
        {lines.length > 0 && <LinesCard lines={lines} image={image} />}
        {timed.length > 0 && (
          <EventsOnLines {...{events, moments, birthDate, traces, onRead}} />
        )}
        <PhotoDetails {...palm} onReplaced={onReplaced} />
      </ScrollView>
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  cards: {padding: sizes.margin, gap: sizes.margin},
  hidden: {display: 'none'},
});
