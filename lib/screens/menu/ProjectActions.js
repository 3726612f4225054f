import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {NameDialog, ProjectActionSheet} from '../../components';
import {duplicateProject, renameProject} from '../../store/library';
import DeleteDialog from './DeleteDialog';

/** The commands of a stored project, listed while `isVisible`, and the dialogs that they open. */
export default function ProjectActions({
  project,
  isVisible,
  onOpen,
  onDismiss,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const actions = [
    {label: 'Open', icon: Maximize2, onPress: () => onOpen(project)},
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
  ];
  const deleteAction = {
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => setDialogName('delete'),
  };

  return (
    <>
      <ProjectActionSheet
        project={project}
        isVisible={isVisible}
        actions={actions}
        trailingActions={[deleteAction]}
        onDismiss={onDismiss}
      />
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
    </>
  );
}
