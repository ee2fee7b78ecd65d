import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorCard, Loading, StateCard} from '../../components/States';
import {useStartUp} from '../../context/services';
import {useSession} from '../../context/session';
import {usePalette} from '../../theme';

/** Holds its children back until the records are open, and says what is in the way. */
export function StartUp({children}: {children: ReactNode}) {
  const palette = usePalette();
  const {error, refetch} = useStartUp();
  const {status, waitingForTab} = useSession();
  if (status !== 'starting') {
    return children;
  }
  return (
    <View style={[styles.page, {backgroundColor: palette.background}]}>
      {error ? (
        <ErrorCard error={error} onRetry={refetch} />
      ) : waitingForTab ? (
        <StateCard
          icon="tab"
          message="Your records are open in another tab. Close that tab to continue here."
        />
      ) : (
        <Loading />
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {flex: 1, justifyContent: 'center'}});
