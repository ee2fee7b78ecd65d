import {useState} from 'react';
import {ToggleRow} from '../../components/Rows';
import {useOnline} from '../../context/session';
import {tell, useTask} from '../../context/feedback';
import {useRecord, useWithdrawalPending} from '../../context/records';
import {useServices} from '../../context/services';
import {ContributionPreview} from './ContributionPreview';

/** A saved client's consent to the pool. It acts at once, apart from any form around it. */
export function ContributeToggle({clientId}: {clientId: string}) {
  const {records} = useServices();
  const isOnline = useOnline();
  const client = useRecord('client', clientId).data;
  const withdrawing = useWithdrawalPending(clientId);
  const [isPreviewing, setPreviewing] = useState(false);
  const {run, busy} = useTask('Sharing was not turned off');

  function change(enabled: boolean) {
    if (!enabled) {
      void run(() => records.setContribution(clientId, false));
    } else if (isOnline) {
      setPreviewing(true);
    } else {
      void tell('No connection', 'Connect to turn contribution on.');
    }
  }

  function detail() {
    if (!client) {
      return 'Save the client first.';
    }
    if (client.contributeEnabled) {
      return 'In the community pool now, without name or face. This switch needs no Save.';
    }
    return withdrawing
      ? 'Still shared until you reconnect'
      : 'Off: this client’s palms are private.';
  }

  return (
    <>
      <ToggleRow
        icon="public"
        title="Contribute palm images"
        detail={detail()}
        value={client?.contributeEnabled ?? false}
        disabled={!client || busy}
        onChange={change}
      />
      {isPreviewing && (
        <ContributionPreview
          clientId={clientId}
          onClose={() => setPreviewing(false)}
        />
      )}
    </>
  );
}
