import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';

import {IconButton, NameDialog, ProjectActionSheet} from '../../components';
import {
  selectOpenedProject,
  selectProject,
  setOpenSheet,
  updateProject,
} from '../../store/editor';
import {addProject} from '../../store/library';
import {showNotice} from '../../store/notice-slice';

/** The button for the less frequent commands, and their dialogs. */
export default function OverflowMenu({name}) {
  const {dispatch, getState} = useStore();
  // The project as it was when the menu opened, or `null` while the menu is closed.
  const [project, setProject] = useState(null);
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveCopy() {
    const copy = await dispatch(addProject(project));
    if (copy) {
      dispatch(showNotice(`Saved as “${copy.name}”`));
    }
  }

  function revertProject(openedProject) {
    dispatch(updateProject(openedProject));
    dispatch(showNotice('Reverted. Undo brings your changes back.'));
  }

  function createActions() {
    // A rename is not reverted.
    const openedProject = {...selectOpenedProject(getState()), name};
    return [
      {label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true)},
      {label: 'Save a copy', icon: Copy, onPress: saveCopy},
      {
        label: 'Zoom and position',
        icon: ZoomIn,
        onPress: () => dispatch(setOpenSheet('camera')),
      },
      {
        label: 'Revert to when opened',
        icon: History,
        disabledReason:
          shallowEqual(project, openedProject) && 'Nothing has changed yet.',
        onPress: () => revertProject(openedProject),
      },
    ];
  }

  return (
    <>
      <IconButton
        label="More"
        icon={Ellipsis}
        onPress={() => setProject(selectProject(getState()))}
      />
      <ProjectActionSheet
        project={project}
        isVisible={project !== null}
        actions={createActions()}
        onDismiss={() => setProject(null)}
      />
      {isRenaming && (
        <NameDialog
          title="Rename piece"
          initialName={name}
          onSubmit={(nextName) => dispatch(updateProject({name: nextName}))}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
