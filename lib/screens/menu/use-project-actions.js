import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';

import {ActionSheet, NameDialog} from '../../components';
import {startEditing} from '../../store/autosave';
import {duplicateProject, renameProject} from '../../store/library';
import {useProjectSharing} from '../project-sharing';
import DeleteDialog from './DeleteDialog';

/**
 * @returns {{
 *   openProject: (project: import('../../project/types').Project) => void,
 *   showActions: (project: import('../../project/types').Project) => void,
 *   dialogs: React.ReactNode,
 * }} The functions keep their identity. The caller renders `dialogs`.
 */
export function useProjectActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sharing = useProjectSharing();
  const [project, setProject] = useState(null);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const openProject = useCallback(
    (selectedProject) => {
      Keyboard.dismiss();
      dispatch(startEditing(selectedProject));
      navigation.navigate('Editor');
    },
    [dispatch, navigation],
  );

  const showActions = useCallback((selectedProject) => {
    Keyboard.dismiss();
    setProject(selectedProject);
    setDialogName('actions');
  }, []);

  const getActions = () => [
    {label: 'Open', icon: Maximize2, onPress: () => openProject(project)},
    {
      label: 'See how',
      icon: Route,
      onPress: () => navigation.navigate('Trace', {project}),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => dispatch(duplicateProject(project.id)),
    },
    {label: 'Rename', icon: Pencil, onPress: () => setDialogName('rename')},
    ...sharing.getShareActions(project),
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => setDialogName('delete'),
    },
  ];

  const dialogs = (
    <>
      {dialogName === 'actions' && (
        <ActionSheet
          title={project.name}
          actions={getActions()}
          onDismiss={closeDialog}
        />
      )}
      {dialogName === 'rename' && (
        <NameDialog
          title="Rename piece"
          initialName={project.name}
          onSubmit={(name) => dispatch(renameProject(project.id, name))}
          onDismiss={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <DeleteDialog
          projectId={project.id}
          title={`Delete “${project.name}”?`}
          onDismiss={closeDialog}
        />
      )}
      {sharing.dialog}
    </>
  );

  return {openProject, showActions, dialogs};
}
