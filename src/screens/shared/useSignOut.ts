import {counted} from '../../../rules/labels';
import {explainWait} from '../../context/explainWait';
import {confirm, tell} from '../../context/feedback';
import {useServices} from '../../context/services';
import {messageOf} from '../../utils/problem';

/** Sends what is pending, or has it discarded in so many words, then wipes this device. */
export function useSignOut() {
  const {account, records, sync} = useServices();

  async function losses() {
    const {recovered, ...unsent} = await sync.counts();
    const changes = unsent.records + unsent.photos + unsent.failed;
    return [
      changes > 0 &&
        `The server does not have ${counted(changes, 'change')} yet.`,
      (await records.withdrawalPending()) &&
        'Photos that you withdrew would stay in the community pool.',
      recovered > 0 && 'There is recovered work that you have not saved.',
    ].filter(Boolean);
  }

  async function agreesToSignOut() {
    const agreed = await confirm({
      title: 'Sign out?',
      message:
        'Your records are removed from this device. They stay in your account, and return when you sign in.',
      confirmTitle: 'Sign out',
    });
    if (!agreed) {
      return false;
    }
    // Whatever stops the sending, what is left over is asked about next.
    await explainWait('Sending your unsent work first…', sync.flush()).catch(
      () => {},
    );
    const lost = await losses();
    return (
      lost.length === 0 ||
      confirm({
        title: 'Discard unsent work?',
        message: `${lost.join(' ')} Signing out now loses that work for good.`,
        confirmTitle: 'Discard and sign out',
        cancelTitle: 'Stay signed in',
        destructive: true,
      })
    );
  }

  return async function signOut() {
    try {
      if (await agreesToSignOut()) {
        await account.signOut();
      }
    } catch (error) {
      void tell('Couldn’t sign out', messageOf(error));
    }
  };
}
