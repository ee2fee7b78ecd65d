import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {lengthText} from '../../../rules/geometry';
import {eventTypeNames, handNames, lineName} from '../../../rules/labels';
import {ageRangeText} from '../../../rules/pool';
import {Card} from '../../components/Card';
import {EventIcon} from '../../components/EventIcon';
import {Page} from '../../components/Page';
import {Loading} from '../../components/States';
import {Text} from '../../components/Text';
import {usePoolItem} from '../../context/pool';
import {sizes} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {LineSwatch} from '../palms/LineSwatch';
import {PoolFailure} from './PoolFailure';
import {PoolPhoto} from './PoolPhoto';

export function PoolItemScreen({route}: ScreenProps<'PoolItem'>) {
  const frame = useSafeAreaFrame();
  const {data: item, error, refetch} = usePoolItem(route.params.itemId);
  if (error) {
    return <PoolFailure error={error} onRetry={refetch} />;
  }
  if (!item) {
    return <Loading />;
  }
  const width = Math.min(frame.width, sizes.column) - 2 * sizes.margin;
  const height = Math.min(
    (width * item.height) / item.width,
    frame.height * 0.7,
  );
  return (
    <Page>
      <View
        accessible
        role="img"
        aria-label={handNames[item.hand]}
        tabIndex={0}
        style={styles.photo}>
        <PoolPhoto item={item} size="full" width={width} height={height} />
      </View>
      <Card title={handNames[item.hand]} gap={sizes.margin}>
        {item.lines.map((line, index) => (
          <View key={index} style={styles.row}>
            <LineSwatch lineType={line.lineType} />
            <Text style={styles.name}>{lineName(line)}</Text>
            <Text tone="secondary">{lengthText(line.lengthPct)}</Text>
          </View>
        ))}
        {item.lines.length === 0 && (
          <Text tone="secondary">No lines were measured on this palm.</Text>
        )}
      </Card>
      <Card title="Life events" gap={sizes.margin}>
        {item.eventAges.map(({type, age}, index) => (
          <View key={index} style={styles.row}>
            <EventIcon type={type} />
            <Text style={styles.name}>{eventTypeNames[type]}</Text>
            <Text tone="secondary">Age {ageRangeText(age)}</Text>
          </View>
        ))}
        {item.eventAges.length === 0 && (
          <Text tone="secondary">No event ages were shared.</Text>
        )}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: sizes.cardRadius, overflow: 'hidden'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: sizes.margin,
  },
  name: {flexGrow: 1},
});
