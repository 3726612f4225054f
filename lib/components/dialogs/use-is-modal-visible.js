import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

/**
 * Paper fades a modal in only when its `visible` prop changes.
 * @returns {boolean} False in the first render, unless motion is reduced.
 */
export function useIsModalVisible() {
  const [isVisible, setIsVisible] = useState(useReducedMotion());
  useEffect(() => setIsVisible(true), []);
  return isVisible;
}
