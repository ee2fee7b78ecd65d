import {StyleSheet, View} from 'react-native';
import {
  profileForm,
  profileTyping,
  type ProfileTyping,
} from '../../../rules/forms';
import {limits} from '../../../rules/limits';
import {isBlank} from '../../../rules/text';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {toast, useTask} from '../../context/feedback';
import {useServices} from '../../context/services';
import {useSession} from '../../context/session';
import {sizes, usePalette} from '../../theme';
import type {Stored} from '../../types/records';
import {ConflictNotice} from '../shared/ConflictNotice';
import {FormText} from '../shared/FormFields';
import {useKeptForm, type TypingStore} from '../shared/useKeptForm';

const steppers = [
  {
    name: 'defaultMaxAge',
    label: 'Maximum age of the scale',
    range: limits.maxAge,
  },
  {name: 'defaultInterval', label: 'Interval', range: limits.interval},
] as const;

type Props = {profile: Stored<'profile'>; store: TypingStore<ProfileTyping>};

export function ProfileCard({profile, store}: Props) {
  const palette = usePalette();
  const {records} = useServices();
  const email = useSession(session => session.email);
  const {run, busy} = useTask('Couldn’t save the settings');
  const {form, typed, opened, changed, submit, markSaved} = useKeptForm({
    store,
    schema: profileForm,
    initial: profileTyping(profile),
    staysOpen: true,
  });

  const save = submit(fields =>
    run(async () => {
      await records.save({
        kind: 'profile',
        id: profile.id,
        fields,
        opened: profileForm.safeParse(opened).data,
      });
      markSaved(typed);
      toast('Settings saved');
    }),
  );

  return (
    <Card>
      <View style={styles.identity}>
        <View style={[styles.avatar, {backgroundColor: palette.primary}]}>
          <Icon name="person" size={34} tone="onPrimary" />
        </View>
        <View style={styles.names}>
          <Text variant="dialog">
            {isBlank(profile.displayName)
              ? 'Your practice'
              : profile.displayName}
          </Text>
          <Text tone="secondary">{email}</Text>
        </View>
      </View>
      <ConflictNotice kind="profile" record={profile} />
      <FormText
        control={form.control}
        name="displayName"
        label="Display name"
        icon="badge"
        hint="Clients see it on your intake links."
        autoCapitalize="words"
      />
      <View>
        <Text role="heading" variant="title" bold>
          Default age timeline
        </Text>
        <Text variant="caption" tone="secondary">
          For new lines. Saved lines keep their own.
        </Text>
      </View>
      {steppers.map(({name, ...stepper}) => (
        <Stepper
          key={name}
          {...stepper}
          value={typed[name]}
          error={form.formState.errors[name]?.message}
          onChangeText={text => {
            form.setValue(name, text);
            void form.trigger();
          }}
        />
      ))}
      <Button title="Save" loading={busy} disabled={!changed} onPress={save} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: sizes.padding},
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: sizes.avatar / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: {flex: 1},
});
