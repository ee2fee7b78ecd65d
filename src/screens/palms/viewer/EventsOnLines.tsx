import {memo, useMemo} from 'react';
import {ageAtEvent, ageText} from '../../../../rules/ages';
import {alongText, spanOfAges} from '../../../../rules/geometry';
import {eventTitle} from '../../../../rules/labels';
import {whyOffTheLine, type ClientEvent} from '../../../../rules/moments';
import type {LifeTrace} from '../../../components/canvas/shapes';
import {Card} from '../../../components/Card';
import {FieldLabel, Text} from '../../../components/Text';
import {EventRow, FirstFew} from '../EventRow';
import type {Palm} from '../usePalm';
import type {Reading} from './reading';

/** An event's place on each timed line, or why it is on none. */
export function whereOnLines(
  event: ClientEvent,
  birthDate: string | null,
  traces: LifeTrace[],
) {
  const ages = ageAtEvent(birthDate, event);
  const places = traces.flatMap(({line, scale}) => {
    const span = ages && scale && spanOfAges(scale, ages);
    return span ? alongText(line, (span.from + span.to) / 2) : [];
  });
  const scale = traces.find(trace => trace.scale)?.scale;
  const reason = scale && whyOffTheLine(birthDate, event, scale);
  return {
    ages,
    places,
    text: places.join(', ') || (reason ?? 'No line here has an age timeline'),
  };
}

type Props = Pick<Palm, 'events' | 'moments' | 'birthDate'> & {
  traces: LifeTrace[];
  onRead: (reading: Reading) => void;
};

/** The client's events as they sit on the lines shown, then those that have no place there. */
export const EventsOnLines = memo(function Listed({
  events,
  moments,
  birthDate,
  traces,
  onRead,
}: Props) {
  const [placed, unplaced] = useMemo(() => {
    const all = events
      .map(event => ({event, ...whereOnLines(event, birthDate, traces)}))
      .sort(
        (a, b) => (a.ages?.min ?? Infinity) - (b.ages?.min ?? Infinity) || 0,
      );
    return [
      all.filter(({places}) => places.length > 0),
      all.filter(({places}) => places.length === 0),
    ];
  }, [events, birthDate, traces]);
  const now = moments.find(moment => !moment.event);
  const rows = (items: typeof placed) => (
    <FirstFew items={items} count={12}>
      {({event, ages, places, text}) => (
        <EventRow
          key={event.id}
          event={event}
          ages={ages}
          remark={places.length > 1 ? undefined : text}
          label={`${eventTitle(event)}, ${ages ? `age ${ageText(ages)}, ` : ''}${text}`}
          onPress={() => onRead({eventId: event.id})}
        />
      )}
    </FirstFew>
  );
  return (
    <Card title="Events on the lines" gap={4}>
      <Text variant="caption" tone="secondary">
        Slide a finger along a line to read its ages.
        {now && ` Today marks age ${ageText(now.ages)}.`}
      </Text>
      {rows(placed)}
      {unplaced.length > 0 && <FieldLabel>Not on the lines</FieldLabel>}
      {rows(unplaced)}
    </Card>
  );
});
