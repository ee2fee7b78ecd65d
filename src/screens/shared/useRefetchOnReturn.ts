import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Tabs stay mounted, so what they show of the server would go stale. */
export function useRefetchOnReturn(
  refetch: (options: {cancelRefetch: boolean}) => unknown,
) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );
}
