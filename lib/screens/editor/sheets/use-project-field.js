import {useDispatch, useSelector} from 'react-redux';

import {selectProject, updateProject} from '../../../store/editor';

/**
 * @param {string} name A field of the open project.
 * @returns {[unknown, (value: unknown) => void]} Its value, and the function that edits it.
 */
export function useProjectField(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectProject(state)[name]);
  return [value, (nextValue) => dispatch(updateProject({[name]: nextValue}))];
}
