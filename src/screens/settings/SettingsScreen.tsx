import {useNavigation} from '@react-navigation/native';
import type {ProfileTyping} from '../../../rules/forms';
import {counted} from '../../../rules/labels';
import {Card} from '../../components/Card';
import {Segments} from '../../components/Choices';
import {Page} from '../../components/Page';
import {IconRow} from '../../components/Rows';
import {Unavailable} from '../../components/States';
import {useProfile, useSyncCounts} from '../../context/records';
import {useThemeChoice} from '../../context/theme';
import {useTypingStore} from '../shared/useKeptForm';
import {useSignOut} from '../shared/useSignOut';
import {ContributionsCard} from './ContributionsCard';
import {ProfileCard} from './ProfileCard';

const themes = [
  {value: 'system', title: 'System'},
  {value: 'light', title: 'Light'},
  {value: 'dark', title: 'Dark'},
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const store = useTypingStore<ProfileTyping>('profile');
  const {records = 0, photos = 0, failed = 0} = useSyncCounts().data ?? {};
  const unsent = records + photos + failed;
  const theme = useThemeChoice();
  const signOut = useSignOut();
  return (
    <Page>
      {profile.data && store.ready ? (
        <ProfileCard profile={profile.data} store={store} />
      ) : (
        <Unavailable query={{...profile, isPending: true}} what="profile" />
      )}
      <Card title="Theme">
        <Segments
          hideLabel
          label="Theme"
          options={themes}
          value={theme.choice}
          onChange={theme.choose}
        />
      </Card>
      <ContributionsCard />
      <Card title="Account" gap={6}>
        <IconRow
          icon="cloud-upload"
          title="Uploads"
          detail={
            unsent > 0
              ? `${counted(unsent, 'change')} not on the server yet`
              : 'Everything is synced'
          }
          onPress={() => navigation.navigate('Uploads')}
        />
        <IconRow
          icon="logout"
          title="Sign out"
          tone="errorText"
          right={null}
          onPress={() => signOut()}
        />
        <IconRow
          icon="delete-forever"
          title="Delete account"
          tone="errorText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Page>
  );
}
