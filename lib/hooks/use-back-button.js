import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * Gives Android's back button to `onBack` while the screen is focused and `isEnabled`.
 * @param {() => void} onBack
 * @param {boolean} [isEnabled]
 */
export function useBackButton(onBack, isEnabled = true) {
  const handleBackPress = useLatestCallback(() => {
    if (isEnabled) {
      onBack();
    }
    return isEnabled;
  });
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handleBackPress,
      );
      return () => subscription.remove();
    }, [handleBackPress]),
  );
}
