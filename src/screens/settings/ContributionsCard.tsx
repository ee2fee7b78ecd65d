import {counted} from '../../../rules/labels';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconRow} from '../../components/Rows';
import {confirm, useTask} from '../../context/feedback';
import {useContributionCount} from '../../context/pool';
import {useWithdrawalPending} from '../../context/records';
import {useServices} from '../../context/services';
import {useOnline} from '../../context/session';
import {useRefetchOnReturn} from '../shared/useRefetchOnReturn';

export function ContributionsCard() {
  const {records} = useServices();
  const isOnline = useOnline();
  const withdrawing = useWithdrawalPending();
  const count = useContributionCount(withdrawing);
  useRefetchOnReturn(count.refetch);
  const {run, busy} = useTask('Nothing was withdrawn');

  async function withdrawAll() {
    const sure = await confirm({
      title: 'Withdraw all contributions?',
      message:
        'Your photos leave the community pool, and contribution is turned off for every client. Your own records stay.',
      confirmTitle: 'Withdraw',
      destructive: true,
    });
    if (sure) {
      await run(records.withdrawAll);
    }
  }

  function detail() {
    if (withdrawing) {
      return isOnline ? 'Withdrawing…' : 'Still shared until you reconnect';
    }
    if (count.error) {
      return 'Connect to see how many photos you share.';
    }
    return count.data === undefined
      ? 'Counting…'
      : `${counted(count.data, 'photo')} in the pool`;
  }

  return (
    <Card title="Community pool" gap={6}>
      <IconRow icon="public" title="My contributions" detail={detail()} />
      <Button
        kind="outline"
        title="Withdraw all"
        loading={busy}
        onPress={withdrawAll}
      />
    </Card>
  );
}
