import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useLayoutEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {clientName} from '../../../rules/labels';
import {IconButton} from '../../components/Button';
import {Unavailable} from '../../components/States';
import {Text} from '../../components/Text';
import {useChildren, useRecord} from '../../context/records';
import {useRemove} from '../../context/useRemove';
import type {Client} from '../../types/records';
import type {ClientTabs, ScreenProps} from '../../types/routes';
import {TimelineTab} from '../timeline/TimelineTab';
import {ClientActions} from './ClientActions';
import {ImagesTab} from './ImagesTab';
import {UnderlinedTabs} from './UnderlinedTabs';

const Tab = createBottomTabNavigator<ClientTabs>();

type Props = ScreenProps<'ClientDetail'>;

/** Room that the back button and the two actions take. */
const HEADER_BUTTONS = 160;

const HeaderName = ({name}: {name: string}) => (
  <Text
    role="heading"
    variant="dialog"
    tone="onPrimary"
    numberOfLines={1}
    maxFontSizeMultiplier={1.3}
    style={{maxWidth: useWindowDimensions().width - HEADER_BUTTONS}}>
    {name}
  </Text>
);

function HeaderActions({
  client,
  navigation,
}: Pick<Props, 'navigation'> & {client: Client}) {
  const remove = useRemove();
  async function deleteClient() {
    const removed = await remove('client', client.id, {
      title: `Delete ${clientName(client)}?`,
      message:
        'Their photos, lines, events, intake links and pool copies are erased on every device. This cannot be undone.',
    });
    if (removed) {
      navigation.popToTop();
    }
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon="delete-outline"
        label="Delete client"
        tone="onPrimary"
        onPress={deleteClient}
      />
      <IconButton
        icon="edit"
        label="Edit"
        tone="onPrimary"
        onPress={() => navigation.navigate('ClientEdit', {clientId: client.id})}
      />
    </View>
  );
}

export function ClientDetailScreen({route, navigation}: Props) {
  const {clientId} = route.params;
  const queries = [
    useRecord('client', clientId),
    useChildren('image', clientId),
    useChildren('event', clientId),
  ] as const;
  const [{data: client}, {data: images}, {data: events}] = queries;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <HeaderName name={client ? clientName(client) : 'Client'} />
      ),
      headerRight: () =>
        client && <HeaderActions client={client} navigation={navigation} />,
    });
  }, [client, navigation]);

  if (!client || !images || !events) {
    return (
      <Unavailable
        query={queries.find(query => !query.data) ?? queries[0]}
        what="client"
      />
    );
  }
  return (
    <>
      <Tab.Navigator
        backBehavior="none"
        tabBar={props => <UnderlinedTabs {...props} />}
        screenOptions={{headerShown: false, tabBarPosition: 'top'}}>
        <Tab.Screen name="Timeline">
          {tab => (
            <TimelineTab
              client={client}
              images={images}
              events={events}
              onShowImages={() => tab.navigation.navigate('Images')}
            />
          )}
        </Tab.Screen>
        <Tab.Screen name="Images">
          {() => <ImagesTab client={client} images={images} />}
        </Tab.Screen>
      </Tab.Navigator>
      <ClientActions clientId={clientId} />
    </>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
