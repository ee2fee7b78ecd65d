import {linkStatus} from '../../../rules/intake';
import {Page} from '../../components/Page';
import {StateCard, Unavailable} from '../../components/States';
import {useOnline} from '../../context/session';
import {useIntake} from '../../context/intake';
import {useChildren, useProfile} from '../../context/records';
import type {ScreenProps} from '../../types/routes';
import {LinkCard} from './LinkCard';
import {NewLinkCard} from './NewLinkCard';

export function IntakeLinksScreen({route}: ScreenProps<'IntakeLinks'>) {
  const {clientId} = route.params;
  const intake = useIntake();
  const isOnline = useOnline();
  const profile = useProfile();
  const links = useChildren('link', clientId);

  if (!isOnline) {
    return (
      <StateCard icon="cloud-off" message="Connect to send an intake link." />
    );
  }
  if (!links.data || !profile.data) {
    return <Unavailable query={links.data ? profile : links} what="client" />;
  }
  const active = links.data
    .filter(link => linkStatus(link, Date.now()) === 'active')
    .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
  return (
    <Page>
      <NewLinkCard
        profile={profile.data}
        onCreate={choice => intake.createLink({clientId, ...choice})}
      />
      {active.map(link => (
        <LinkCard
          key={link.id}
          link={link}
          onRevoke={() => intake.revokeLink(link.id)}
        />
      ))}
    </Page>
  );
}
