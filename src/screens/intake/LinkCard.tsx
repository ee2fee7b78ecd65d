import dayjs from 'dayjs';
import {StyleSheet} from 'react-native';
import {isLocalOnly, type IntakeLink} from '../../../rules/intake';
import {counted} from '../../../rules/labels';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {confirm, toast, useTask} from '../../context/feedback';
import {copyText, shareText} from '../../context/intake';
import {sizes, usePalette} from '../../theme';

type Props = {link: IntakeLink; onRevoke: () => Promise<void>};

export function LinkCard({link, onRevoke}: Props) {
  const palette = usePalette();
  const passing = useTask('The link was not shared');
  const revoking = useTask('The link was not revoked');

  async function copy() {
    await copyText(link.url);
    toast('Link copied');
  }

  async function revoke() {
    const sure = await confirm({
      title: 'Revoke this link?',
      message:
        'It stops working at once. Photos already sent stay in the inbox.',
      confirmTitle: 'Revoke link',
      destructive: true,
    });
    if (sure) {
      await revoking.run(onRevoke);
    }
  }

  return (
    <Card title="Active link" gap={sizes.margin}>
      <Text selectable style={[styles.url, {backgroundColor: palette.input}]}>
        {link.url}
      </Text>
      <Text variant="caption" tone="secondary">
        {link.usedCount} of {counted(link.maxImages, 'image')} received ·
        Expires {dayjs(link.expiresAt).format('D MMM, h:mm a')}
      </Text>
      {isLocalOnly(link.url) && (
        <Notice
          kind="warning"
          message="This link works only on this computer. To reach clients, the server needs a public address (PUBLIC_URL)."
        />
      )}
      <ButtonRow>
        <Button
          kind={shareText ? 'outline' : 'solid'}
          title="Copy"
          label="Copy link"
          icon="content-copy"
          onPress={() => passing.run(copy)}
        />
        {shareText && (
          <Button
            title="Share"
            label="Share link"
            icon="share"
            onPress={() => passing.run(async () => shareText?.(link.url))}
          />
        )}
      </ButtonRow>
      <Button
        kind="clear"
        tone="errorText"
        title="Revoke"
        icon="link-off"
        loading={revoking.busy}
        onPress={revoke}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  url: {padding: sizes.margin, borderRadius: sizes.rowRadius},
});
