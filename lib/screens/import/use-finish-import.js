import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {startEditing, stopEditing} from '../../store/autosave';
import {showNotice} from '../../store/notice-slice';

/**
 * @returns {(options: {notice: string, projects: import('../../project/types').Project[]}) =>
 *   Promise<void>} Leaves the Import screen after a save: to the Editor for one project, and to the
 *   Menu for several. It returns to the previous screen instead if no project was saved, or if
 *   leaving would discard a render or unsaved edits.
 */
export function useFinishImport() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async function finishImport({notice, projects}) {
    dispatch(showNotice(notice));
    if (!navigation.isFocused()) {
      return;
    }
    const isRenderOpen = navigation
      .getState()
      .routes.some(({name}) => name === 'Render');
    const canReplaceScreens =
      projects.length > 0 && !isRenderOpen && (await dispatch(stopEditing()));
    if (!canReplaceScreens) {
      navigation.goBack();
    } else if (projects.length === 1) {
      dispatch(startEditing(projects[0]));
      navigation.reset({routes: [{name: 'Menu'}, {name: 'Editor'}]});
    } else {
      navigation.popToTop();
    }
  };
}
