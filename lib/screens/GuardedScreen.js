import {useIsFocused} from '@react-navigation/native';

import {DoubleTapGuard} from '../components';

/** Guards the screen in `children` against a double tap each time that it gains the focus. */
export default function GuardedScreen({children}) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapGuard />}
    </>
  );
}
