import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  agesCovered,
  inSentence,
  lengthPct,
  lengthText,
} from '../../../../rules/geometry';
import {counted, lineName} from '../../../../rules/labels';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useRemove} from '../../../context/useRemove';
import type {MeasuredLine, PalmImage} from '../../../types/records';
import {ConflictNotice} from '../../shared/ConflictNotice';
import {SyncBadge} from '../../shared/SyncBadge';
import {LineSwatch} from '../LineSwatch';

function scaleText(line: MeasuredLine) {
  const {min, max} = agesCovered(line);
  const pins =
    line.pins.length > 0 ? `, ${counted(line.pins.length, 'pin')}` : '';
  return `Ages ${min}–${max} by ${line.interval}${pins}`;
}

function LineRow({line, image}: {line: MeasuredLine; image: PalmImage}) {
  const navigation = useNavigation();
  const remove = useRemove();
  const name = inSentence(line);
  return (
    <>
      <View style={styles.row}>
        <LineSwatch lineType={line.lineType} />
        <View style={styles.texts}>
          <Text variant="title">{lineName(line)}</Text>
          <Text>
            {lengthText(lengthPct(line.points, image.reference, image))}
          </Text>
          {line.timelineEnabled && (
            <Text variant="caption" tone="secondary">
              {scaleText(line)}
            </Text>
          )}
        </View>
        {line.syncState === 'failed' && <SyncBadge kind="line" record={line} />}
        <IconButton
          icon="edit"
          label={`Edit ${name}`}
          onPress={() =>
            navigation.navigate('Measure', {imageId: image.id, lineId: line.id})
          }
        />
        <IconButton
          icon="delete-outline"
          label={`Delete ${name}`}
          tone="secondary"
          onPress={() =>
            remove('line', line.id, {
              title: 'Delete this line?',
              message: `The ${name} and its age timeline will be removed from this photo.`,
            })
          }
        />
      </View>
      <ConflictNotice kind="line" record={line} />
    </>
  );
}

export const LinesCard = memo(function Listed({
  lines,
  image,
}: {
  lines: MeasuredLine[];
  image: PalmImage;
}) {
  return (
    <Card title="Measured lines" gap={8}>
      {lines.map(line => (
        <LineRow key={line.id} line={line} image={image} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  texts: {flex: 1, marginLeft: 12},
});
