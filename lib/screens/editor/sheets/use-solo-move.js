import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {setSoloMove} from '../../../store/editor';

/**
 * @param {string} moveId
 * @returns {{startSolo: () => void, stopSolo: () => void}} Between the two calls, the canvas shows
 *   only what the Move draws. Unmounting stops it too.
 */
export function useSoloMove(moveId) {
  const dispatch = useDispatch();
  const [isSolo, setIsSolo] = useState(false);
  useEffect(() => {
    if (!isSolo) {
      return undefined;
    }
    dispatch(setSoloMove(moveId));
    return () => dispatch(setSoloMove(null));
  }, [dispatch, isSolo, moveId]);
  return {startSolo: () => setIsSolo(true), stopSolo: () => setIsSolo(false)};
}
