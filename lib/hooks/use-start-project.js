import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {startEditing} from '../store/autosave';
import {addProject} from '../store/library';

/**
 * @returns {{
 *   startProject: (template: import('../project/types').Project) => Promise<void>,
 *   isStarting: boolean,
 * }} `startProject` stores a copy of `template`, and opens it in an Editor that replaces every
 *   screen above the Menu. It does nothing while `isStarting`.
 */
export function useStartProject() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isStarting, setIsStarting] = useState(false);

  async function startProject(template) {
    if (isStarting) {
      return;
    }
    setIsStarting(true);
    const project = await dispatch(addProject(template));
    if (!project || !navigation.isFocused()) {
      setIsStarting(false);
      return;
    }
    dispatch(startEditing(project));
    const [menuRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [menuRoute, {name: 'Editor', params: {presetId: template.id}}],
    });
  }

  return {startProject, isStarting};
}
