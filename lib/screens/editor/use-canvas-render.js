import {useLayoutEffect} from 'react';
import {useStore} from 'react-redux';

import {useLiveRender} from '../../hooks';
import {selectDisplayedProject} from '../../store/editor';

/**
 * `useLiveRender` for the open project. Edits go from the store straight to the workers, without
 * waiting for React.
 * @param {import('../../engine/camera').Size} size
 */
export function useCanvasRender(size) {
  const store = useStore();
  const {showProject, ...liveRender} = useLiveRender(size);
  useLayoutEffect(() => {
    const showStoredProject = () =>
      showProject(selectDisplayedProject(store.getState()));
    showStoredProject();
    return store.subscribe(showStoredProject);
  }, [showProject, store]);
  return liveRender;
}
