import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Alert, Platform } from 'react-native';

import { getErrorMessage } from '../errors/error-messages';

/** Keeps a sheet open while its action is pending, so that the user sees `error` if it fails. */
export function useDismissalGuard(isPending: boolean, error: Error | null): void {
  const navigation = useNavigation();
  const [hasTriedToDismiss, setHasTriedToDismiss] = useState(false);
  usePreventRemove(isPending, () => setHasTriedToDismiss(true));

  // Android hides a swiped sheet even when its removal is prevented.
  useEffect(() => {
    if (Platform.OS === 'android' && hasTriedToDismiss && error) {
      const closeButton = { text: 'OK', onPress: () => navigation.goBack() };
      Alert.alert('That didn’t go through', getErrorMessage(error), [closeButton]);
    }
  }, [error, hasTriedToDismiss, navigation]);
}
