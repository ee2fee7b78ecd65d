import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Page} from '../../components/Page';
import {Text} from '../../components/Text';
import {useSession} from '../../context/session';
import {usePalette} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {CodeForm, type SentCode} from './CodeForm';
import {EmailForm} from './EmailForm';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const palette = usePalette();
  const expired = useSession(({status}) => status === 'expired');
  const [sent, setSent] = useState<SentCode | null>(null);
  const [lastEmail, setLastEmail] = useState('');
  return (
    <Page>
      <View style={styles.heading}>
        <View style={[styles.disc, {backgroundColor: palette.primaryTint}]}>
          <Icon name="front-hand" size={44} tone="primaryText" />
        </View>
        <Text role="heading" variant="section" center>
          Palmistry Client Records
        </Text>
        <Text tone="secondary" center>
          {expired
            ? 'Your sign-in has expired. Your work is safe on this device, and syncs once you sign in.'
            : 'Your clients, their palms and their life events, private to you.'}
        </Text>
      </View>
      <Card style={styles.card}>
        {sent ? (
          <CodeForm
            sent={sent}
            onChangeEmail={expired ? undefined : () => setSent(null)}
          />
        ) : (
          <EmailForm
            lastEmail={lastEmail}
            onSent={code => {
              setLastEmail(code.email);
              setSent(code);
            }}
          />
        )}
      </Card>
      {Platform.OS !== 'web' && (
        <Button
          kind="clear"
          icon="dns"
          title="Server address"
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: 6, padding: 20},
  disc: {padding: 20, borderRadius: 42, marginBottom: 6},
  card: {width: '100%', maxWidth: 420, alignSelf: 'center'},
});
