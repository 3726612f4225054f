import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectSettings, updateSettings} from '../store/settings';

/**
 * @param {keyof import('../storage/settings-store').Settings} name
 * @returns {[unknown, (value: unknown) => void]} Its value, and the function that stores another.
 */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  const setValue = useCallback(
    (nextValue) => dispatch(updateSettings({[name]: nextValue})),
    [dispatch, name],
  );
  return [value, setValue];
}
