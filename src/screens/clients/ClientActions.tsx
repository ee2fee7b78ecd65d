import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {column, usePalette} from '../../theme';
import {useAddPhotos} from '../capture/useAddPhotos';

const Action = ({
  icon,
  title,
  onPress,
}: {
  icon: IconName;
  title: string;
  onPress: () => void;
}) => (
  <Touchable aria-label={title} onPress={onPress} style={styles.action}>
    <Icon name={icon} tone="primaryText" />
    <Text
      center
      variant="caption"
      tone="primaryText"
      maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  </Touchable>
);

/** What a practitioner does during a visit, under the thumb on both tabs. */
export function ClientActions({clientId}: {clientId: string}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  const addPhotos = useAddPhotos(clientId);
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: bottom,
          backgroundColor: palette.card,
          borderColor: palette.border,
        },
      ]}>
      <View style={styles.row}>
        <Action
          icon="add-a-photo"
          title="Add palm image"
          onPress={() => addPhotos()}
        />
        <Action
          icon="event"
          title="Add event"
          onPress={() => navigation.navigate('EventEdit', {clientId})}
        />
        <Action
          icon="link"
          title="Send intake link"
          onPress={() => navigation.navigate('IntakeLinks', {clientId})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  row: {...column, flexDirection: 'row'},
  action: {flex: 1, alignItems: 'center', paddingTop: 7, paddingBottom: 5},
});
