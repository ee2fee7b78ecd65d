import {useNavigation} from '@react-navigation/native';
import {FAB} from '@rneui/themed';
import {useCallback, useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {StateCard} from '../../components/States';
import {usePalette} from '../../theme';
import type {ClientSummary} from '../../types/records';
import {SyncBanner} from '../shared/SyncBanner';
import {ClientSearch} from './ClientSearch';

export function ClientListScreen() {
  const navigation = useNavigation();
  const palette = usePalette();
  const open = useCallback(
    ({id}: ClientSummary) =>
      navigation.navigate('ClientDetail', {clientId: id}),
    [navigation],
  );
  const capture = () => navigation.navigate('Capture');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          kind="clear"
          tone="onPrimary"
          icon="person-add"
          title="New client"
          onPress={() => navigation.navigate('ClientEdit')}
        />
      ),
    });
  }, [navigation]);

  return (
    <>
      <ClientSearch
        onChoose={open}
        empty={
          <StateCard
            icon="front-hand"
            message="No clients yet. Capture a hand to start."
            action={{title: 'Open the camera', onPress: capture}}
          />
        }>
        <SyncBanner />
      </ClientSearch>
      <FAB
        accessibilityLabel="Quick capture"
        placement="right"
        color={palette.primary}
        icon={<Icon name="photo-camera" tone="onPrimary" />}
        containerStyle={styles.flat}
        onPress={capture}
      />
    </>
  );
}

const styles = StyleSheet.create({flat: {elevation: 0}});
