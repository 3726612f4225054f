import {useDispatch} from 'react-redux';

import {ConfirmDialog} from '../../components';
import {deleteProject} from '../../store/library';

/** Asks before it deletes the project or the corrupt file `projectId`. */
export default function DeleteDialog({projectId, title, onDismiss}) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message="It will be removed from this device. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteProject(projectId))}
      onDismiss={onDismiss}
    />
  );
}
