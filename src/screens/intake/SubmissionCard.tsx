import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {handNames} from '../../../rules/labels';
import type {Hand} from '../../../rules/records';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {HandChoice} from '../../components/HandChoice';
import {Text} from '../../components/Text';
import {confirm, toast, useTask} from '../../context/feedback';
import {sizes} from '../../theme';
import type {Stored} from '../../types/records';
import {KeepOutToggle} from '../shared/KeepOutToggle';
import {Photo} from '../shared/Photo';

type Props = {
  submission: Stored<'submission'>;
  /** Whether an accepted photo would go to the community pool. */
  contributing: boolean;
  onAccept: (choice: {hand: Hand; keepOutOfPool: boolean}) => Promise<void>;
  onReject: () => Promise<void>;
};

export function SubmissionCard({
  submission,
  contributing,
  onAccept,
  onReject,
}: Props) {
  const [hand, setHand] = useState(submission.handHint);
  const [keepOutOfPool, setKeepOut] = useState(false);
  const accepting = useTask('The photo was not accepted');
  const rejecting = useTask('The photo was not rejected');

  async function accept() {
    await onAccept({hand, keepOutOfPool});
    toast('Added to the client’s images');
  }

  async function reject() {
    const sure = await confirm({
      title: 'Reject this photo?',
      message: 'It is erased and cannot be brought back.',
      confirmTitle: 'Reject photo',
      destructive: true,
    });
    if (sure) {
      await rejecting.run(onReject);
    }
  }

  return (
    <Card gap={sizes.margin}>
      <Photo
        storageKey={submission.storageKey}
        resizeMode="contain"
        label={`${handNames[submission.handHint]}, pending`}
        style={styles.photo}
      />
      <Text variant="caption" tone="secondary">
        Sent {dayjs(submission.submittedAt).format('D MMM YYYY, h:mm a')}
      </Text>
      <HandChoice value={hand} onChange={setHand} />
      {contributing && (
        <KeepOutToggle value={keepOutOfPool} onChange={setKeepOut} />
      )}
      <ButtonRow>
        <Button
          kind="outline"
          tone="errorText"
          title="Reject"
          loading={rejecting.busy}
          disabled={accepting.busy}
          onPress={reject}
        />
        <Button
          title="Accept"
          loading={accepting.busy}
          disabled={rejecting.busy}
          onPress={() => accepting.run(accept)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', height: 300, borderRadius: sizes.rowRadius},
});
