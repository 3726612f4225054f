import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ConfirmDialog} from '../../components';
import {stopEditing} from '../../store/autosave';

/**
 * @returns {{exitEditor: () => Promise<void>, exitDialog: React.ReactNode}} `exitEditor` saves and
 *   returns to the Menu. If the save fails, `exitDialog` asks before the edits are discarded.
 */
export function useEditorExit() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function exitEditor(options) {
    if (await dispatch(stopEditing(options))) {
      navigation.popTo('Menu');
    } else {
      setHasSaveFailed(true);
    }
  }

  const exitDialog = hasSaveFailed && (
    <ConfirmDialog
      isDestructive
      title="Leave without saving?"
      message="Your latest changes couldn’t be saved. Stay and free up some space to keep them."
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={() => exitEditor({shouldDiscardEdits: true})}
      onDismiss={() => setHasSaveFailed(false)}
    />
  );

  return {exitEditor, exitDialog};
}
