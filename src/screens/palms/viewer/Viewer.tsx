import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import isEqual from 'fast-deep-equal';
import {distinctNames, traceOf} from '../../../../rules/geometry';
import {lineName, lineTypeNames} from '../../../../rules/labels';
import {Button} from '../../../components/Button';
import {partWith} from '../../../components/canvas/CanvasControls';
import {Pills} from '../../../components/Choices';
import {Text} from '../../../components/Text';
import {sizes, usePalette} from '../../../theme';
import {lineColors} from '../../../theme/lines';
import type {MeasuredLine} from '../../../types/records';
import {ConflictNotice} from '../../shared/ConflictNotice';
import {CanvasLayout} from '../CanvasLayout';
import type {Palm} from '../usePalm';
import {EventsOnLines} from './EventsOnLines';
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

const lineOptions = (lines: MeasuredLine[]) =>
  distinctNames(lines, line =>
    line.lineType === 'custom' ? lineName(line) : lineTypeNames[line.lineType],
  ).map(({line, name}) => ({
    value: line.id,
    title: name,
    color: lineColors[line.lineType],
  }));

export function Viewer({palm, eventId, onReplaced}: Props) {
  const {image, lines, moments, events, birthDate} = palm;
  const navigation = useNavigation();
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
  const [focus, setFocus] = useState(eventId ? partWith(all) : null);

  const onRead = useCallback((next: Reading | null) => {
    setReading(last => (isEqual(last, next) ? last : next));
    if (next) {
      scroll.current?.scrollTo({y: 0, animated: false});
    }
  }, []);

  function showAlone(lineId: string | null) {
    setAloneId(lineId);
    setFocus(partWith(all.filter(({line}) => !lineId || line.id === lineId)));
  }

  function enlarge(on: boolean) {
    setEnlarged(on);
    setFocus(partWith(traces));
  }

  return (
    <CanvasLayout
      panelHeight={enlarged ? undefined : Math.round(height * 0.36)}
      canvas={
        <ViewerCanvas
          {...{palm, traces, focus, reading, onRead, enlarged}}
          onEnlarge={enlarge}
        />
      }>
      <View style={[styles.bar, {borderColor: palette.border}]}>
        <View style={styles.fill}>
          {lines.length > 1 ? (
            <Pills
              scroll
              label="Lines shown"
              hideLabel
              options={[{value: null, title: 'All'}, ...lineOptions(lines)]}
              value={alone ? aloneId : null}
              onChange={showAlone}
            />
          ) : (
            <Text tone="secondary">
              {lines.length === 0
                ? 'No lines measured yet.'
                : 'Measure adds another line.'}
            </Text>
          )}
        </View>
        <Button
          icon="timeline"
          title="Measure"
          onPress={() => navigation.navigate('Measure', {imageId: image.id})}
        />
      </View>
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
        {traces.some(trace => trace.scale) && (
          <EventsOnLines {...{events, moments, birthDate, traces, onRead}} />
        )}
        <PhotoDetails {...palm} onReplaced={onReplaced} />
      </ScrollView>
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.margin,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  fill: {flex: 1},
  cards: {padding: sizes.margin, gap: sizes.margin},
  hidden: {display: 'none'},
});
