import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useLiveRender} from '../../../components';
import {selectDisplayedProject} from '../../../store/editor';

/**
 * `useLiveRender` for the open project. Edits go from the store straight to the workers, without
 * waiting for React.
 * @param {import('../../../engine/camera').Size} size
 * @returns {Omit<ReturnType<typeof useLiveRender>, 'showProject'>}
 */
export function useCanvasRender(size) {
  const store = useStore();
  const {showProject, ...liveRender} = useLiveRender(size);
  useEffect(() => {
    const showStoredProject = () =>
      showProject(selectDisplayedProject(store.getState()));
    showStoredProject();
    return store.subscribe(showStoredProject);
  }, [showProject, store]);
  return liveRender;
}
