import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {setSoloMove} from '../../../../store/editor';

/**
 * @param {string} moveId
 * @returns {{isSolo: boolean, startSolo: () => void, stopSolo: () => void}} Between the two calls, or until the
 *   caller unmounts, the canvas plots only the Move `moveId`.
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
  return {
    isSolo,
    startSolo: () => setIsSolo(true),
    stopSolo: () => setIsSolo(false),
  };
}
