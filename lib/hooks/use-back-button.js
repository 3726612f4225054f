import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BackHandler} from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * Gives Android's back button to `onBack` while the screen is focused and `isEnabled`. Android calls
 * the newest listener first, so the handler that was enabled last has priority.
 * @param {() => void} onBack
 * @param {boolean} [isEnabled]
 */
export function useBackButton(onBack, isEnabled = true) {
  // A screen of the initial state runs its mount effects before React Navigation subscribes.
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => setHasMounted(true), []);

  const handleBackPress = useLatestCallback(() => {
    onBack();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      if (!hasMounted || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handleBackPress,
      );
      return () => subscription.remove();
    }, [handleBackPress, hasMounted, isEnabled]),
  );
}
