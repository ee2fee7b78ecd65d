import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StateCard, Unavailable} from '../../components/States';
import {useOnline} from '../../context/session';
import {useIntake} from '../../context/intake';
import {useChildren, useRecord} from '../../context/records';
import {column, sizes} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {SubmissionCard} from './SubmissionCard';

export function IntakeInboxScreen({
  route,
  navigation,
}: ScreenProps<'IntakeInbox'>) {
  const {clientId} = route.params;
  const {bottom} = useSafeAreaInsets();
  const intake = useIntake();
  const isOnline = useOnline();
  const client = useRecord('client', clientId);
  const submissions = useChildren('submission', clientId);

  if (!isOnline) {
    return (
      <StateCard icon="cloud-off" message="Connect to review sent photos." />
    );
  }
  if (!client.data || !submissions.data) {
    return (
      <Unavailable query={client.data ? submissions : client} what="client" />
    );
  }
  const {contributeEnabled} = client.data;
  return (
    <FlatList
      data={submissions.data
        .filter(submission => submission.status === 'pending')
        .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt))}
      initialNumToRender={3}
      contentContainerStyle={[
        styles.list,
        {paddingBottom: bottom + sizes.padding},
      ]}
      renderItem={({item}) => (
        <SubmissionCard
          submission={item}
          contributing={contributeEnabled}
          onAccept={choice => intake.accept(item.id, choice)}
          onReject={() => intake.reject(item.id)}
        />
      )}
      ListEmptyComponent={
        <StateCard
          icon="inbox"
          message="No photos are waiting. Send an intake link to get more."
          action={{
            title: 'Send intake link',
            onPress: () => navigation.navigate('IntakeLinks', {clientId}),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {...column, padding: sizes.margin, gap: sizes.margin},
});
