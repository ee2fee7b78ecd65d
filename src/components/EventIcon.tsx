import {StyleSheet, View} from 'react-native';
import type {EventType} from '../../rules/records';
import {eventLooks} from '../theme/eventLooks';
import {Icon} from './Icon';

export function EventIcon({type, size = 28}: {type: EventType; size?: number}) {
  const {icon, color} = eventLooks[type];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, borderRadius: size, backgroundColor: color},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.58)} tone="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
