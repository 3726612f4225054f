import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

/**
 * @returns {boolean} False while another screen covers the modal's own, as Import does when a file
 *   arrives. Also false in the first render unless motion is reduced, because Paper fades a modal in
 *   only when its `visible` prop changes.
 */
export function useIsModalVisible() {
  const [hasOpened, setHasOpened] = useState(useReducedMotion());
  useEffect(() => setHasOpened(true), []);
  return useIsFocused() && hasOpened;
}
