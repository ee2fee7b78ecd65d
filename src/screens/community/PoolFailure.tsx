import {ErrorCard, StateCard} from '../../components/States';
import {Problem} from '../../utils/problem';

export const PoolOffline = ({onRetry}: {onRetry?: () => void}) => (
  <StateCard
    icon="cloud-off"
    message="Connect to browse the community pool."
    action={onRetry && {title: 'Try again', onPress: () => onRetry()}}
  />
);

export function PoolFailure(props: {error: unknown; onRetry: () => void}) {
  const code = props.error instanceof Problem && props.error.code;
  if (code === 'withdrawn') {
    return (
      <StateCard icon="search-off" message="This palm is no longer shared." />
    );
  }
  return code === 'offline' ? (
    <PoolOffline onRetry={props.onRetry} />
  ) : (
    <ErrorCard {...props} />
  );
}
