import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {sizes, usePalette} from '../theme';
import {messageOf} from '../utils/problem';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Action = {title: string; onPress: () => void};

/** An empty, offline or error state: what is the matter, and what to do next. */
export function StateCard({
  icon,
  message,
  action,
}: {
  icon: IconName;
  message: string;
  action?: Action;
}) {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <View style={[styles.disc, {backgroundColor: palette.primaryTint}]}>
        <Icon name={icon} size={36} tone="primaryText" />
      </View>
      <Text center variant="title" tone="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}

export const ErrorCard = ({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) => (
  <StateCard
    icon="error-outline"
    message={messageOf(error)}
    action={{title: 'Try again', onPress: () => onRetry()}}
  />
);

export function Loading() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.primaryText}
      style={styles.loading}
    />
  );
}

type Query = {isPending: boolean; error: unknown; refetch: () => unknown};

/** Stands in for a screen whose record is loading, unreadable or gone. */
export function Unavailable({query, what}: {query: Query; what: string}) {
  if (query.error) {
    return <ErrorCard error={query.error} onRetry={query.refetch} />;
  }
  return query.isPending ? (
    <Loading />
  ) : (
    <StateCard icon="search-off" message={`This ${what} is no longer here.`} />
  );
}

const notices = {
  info: {fill: 'primaryTint', icon: 'info-outline'},
  warning: {fill: 'warningTint', icon: 'warning-amber'},
  error: {fill: 'errorTint', icon: 'error-outline'},
} as const;

/** A tinted line of advice within a screen. */
export function Notice({
  message,
  kind = 'info',
  icon = notices[kind].icon,
  action,
}: {
  message: string;
  kind?: keyof typeof notices;
  icon?: IconName;
  action?: Action & {label?: string};
}) {
  const palette = usePalette();
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: palette[notices[kind].fill]}]}>
      <Icon
        name={icon}
        size={20}
        tone={kind === 'error' ? 'errorText' : 'text'}
      />
      <Text style={styles.noticeText}>{message}</Text>
      {action && (
        <Button kind="clear" {...action} style={styles.noticeAction} />
      )}
    </View>
  );
}

/** A small label on a row, such as "Details needed". */
export function Chip({
  title,
  kind = 'warning',
}: {
  title: string;
  kind?: 'warning' | 'primary';
}) {
  const palette = usePalette();
  return (
    <View style={[styles.chip, {backgroundColor: palette[kind]}]}>
      <Text
        variant="caption"
        bold
        tone={kind === 'warning' ? 'onWarning' : 'onPrimary'}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '90%',
    maxWidth: 420,
    alignSelf: 'center',
    marginTop: 20,
    marginBottom: 20,
    padding: 20,
  },
  disc: {alignSelf: 'center', padding: 18, borderRadius: 36},
  message: {fontWeight: '400'},
  loading: {flexGrow: 1, padding: 30},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    borderRadius: sizes.rowRadius,
  },
  noticeText: {flex: 1, paddingVertical: 8, paddingRight: 8},
  noticeAction: {maxWidth: '45%'},
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: sizes.pillRadius,
  },
});
