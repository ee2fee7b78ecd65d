import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {EventIcon} from '../../components/EventIcon';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {sizes, usePalette} from '../../theme';
import {EventCard, VisitCard} from './EntryCards';
import {SPINE, type Placed, type TimelineRow} from './layout';

const NODE = 26;

type Props = {
  row: TimelineRow;
  laneWidth: number;
  birthDate: string | null;
  onShowImages: () => void;
};

function PlacedEntry({
  placed: {entry, top, height, ...lines},
  laneWidth,
  birthDate,
  onShowImages,
}: Omit<Props, 'row'> & {placed: Placed}) {
  const palette = usePalette();
  const lane = {
    top,
    height,
    width: laneWidth,
    left: entry.kind === 'visit' ? 0 : laneWidth + SPINE,
  };
  return (
    <>
      <View
        style={[
          styles.placed,
          {top: top + 6, left: laneWidth + (SPINE - NODE) / 2},
        ]}>
        {entry.kind === 'visit' ? (
          <View style={[styles.node, {backgroundColor: palette.primary}]}>
            <Icon name="front-hand" size={15} tone="onPrimary" />
          </View>
        ) : (
          <EventIcon type={entry.event.type} size={NODE} />
        )}
      </View>
      <View style={[styles.placed, lane]}>
        {entry.kind === 'visit' ? (
          <VisitCard
            visit={entry}
            {...lines}
            {...{laneWidth, birthDate, onShowImages}}
          />
        ) : (
          <EventCard happening={entry} {...lines} birthDate={birthDate} />
        )}
      </View>
    </>
  );
}

function Content({row, ...shared}: Props) {
  const palette = usePalette();
  switch (row.kind) {
    case 'band':
      return row.placed.map(placed => (
        <PlacedEntry key={placed.entry.key} placed={placed} {...shared} />
      ));
    case 'year':
      return (
        <View
          style={[
            styles.year,
            {
              backgroundColor: palette.primaryTint,
              borderColor: palette.primaryText,
            },
          ]}>
          <Text role="heading" bold tone="primaryText">
            {row.year}
          </Text>
        </View>
      );
    case 'gap':
      return (
        <Text
          variant="caption"
          tone="secondary"
          style={[styles.gap, {backgroundColor: palette.background}]}>
          {row.name}
        </Text>
      );
    case 'today':
      return (
        <>
          <View style={[styles.rule, {backgroundColor: palette.warning}]} />
          <Text
            variant="caption"
            bold
            tone="onWarning"
            style={[styles.today, {backgroundColor: palette.warning}]}>
            Today
          </Text>
        </>
      );
  }
}

/** One stretch of the spine, with what stands on it. */
export const TimelineRowView = memo(function RowView(props: Props) {
  const palette = usePalette();
  const {row, laneWidth} = props;
  return (
    <View
      style={[
        styles.row,
        {height: row.height, width: 2 * laneWidth + SPINE},
        row.kind === 'year' && {backgroundColor: palette.background},
      ]}>
      <View
        style={[
          styles.spine,
          {left: laneWidth + SPINE / 2 - 1, backgroundColor: palette.spine},
        ]}
      />
      <Content {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  spine: {position: 'absolute', top: 0, bottom: 0, width: 2},
  placed: {position: 'absolute'},
  node: {
    width: NODE,
    height: NODE,
    borderRadius: NODE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  year: {
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: sizes.pillRadius,
  },
  gap: {paddingHorizontal: 8, paddingVertical: 2},
  rule: {position: 'absolute', left: 0, right: 0, height: 2},
  today: {
    paddingHorizontal: 12,
    borderRadius: sizes.pillRadius,
    overflow: 'hidden',
  },
});
