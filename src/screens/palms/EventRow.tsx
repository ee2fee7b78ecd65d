import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageText, type AgeRange} from '../../../rules/ages';
import {knownDate} from '../../../rules/dates';
import {eventTitle} from '../../../rules/labels';
import type {ClientEvent} from '../../../rules/moments';
import {Button} from '../../components/Button';
import {EventIcon} from '../../components/EventIcon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {dateText} from '../../utils/dateText';

/** "Mar 2015 · age 24". */
export const whenText = (event: ClientEvent, ages: AgeRange | null) =>
  dateText(knownDate(event)) + (ages ? ` · age ${ageText(ages)}` : '');

type Props = {
  event: ClientEvent;
  ages: AgeRange | null;
  remark?: string;
  label?: string;
  onPress: () => void;
};

export const EventRow = ({event, ages, remark, label, onPress}: Props) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.row}>
    <EventIcon type={event.type} />
    <View style={styles.texts}>
      <Text numberOfLines={2}>{eventTitle(event)}</Text>
      <Text variant="caption" tone="secondary">
        {whenText(event, ages)}
        {remark && ` · ${remark}`}
      </Text>
    </View>
  </Touchable>
);

/** The start of a list that may be very long, with a button for more. */
export function FirstFew<Item>({
  items,
  count,
  children,
}: {
  items: Item[];
  count: number;
  children: (item: Item) => ReactNode;
}) {
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="clear"
          title={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown * 2 + 30)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
