import Flame from 'lucide-react-native/icons/flame';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useServices} from '../../hooks';
import {
  dismissNotice,
  showFailureNotice,
  showNotice,
} from '../../store/notice-slice';
import {shareProjectFile} from '../../store/sharing';
import {requestSerializeFlame} from '../../workers/requests';
import ActionSheet from './ActionSheet';
import FlameExportDialog from './FlameExportDialog';

/**
 * While `isVisible`, lists `actions`, the commands that share `project`, and `trailingActions`. Keep
 * it mounted after `onDismiss`: it then shows the dialog of a flame export.
 */
export default function ProjectActionSheet({
  project,
  isVisible,
  actions,
  trailingActions = [],
  onDismiss,
}) {
  const dispatch = useDispatch();
  const {workerPool} = useServices();
  const [pendingFlame, setPendingFlame] = useState(null);

  async function exportFlame() {
    dispatch(showNotice('Preparing the flame…'));
    try {
      const flame = await requestSerializeFlame(workerPool, {project});
      dispatch(dismissNotice());
      setPendingFlame({name: project.name, ...flame});
    } catch (error) {
      dispatch(showFailureNotice('The flame couldn’t be made.', error));
    }
  }

  const shareActions = [
    {
      label: 'Share project file',
      description: 'For others to remix in Filigree',
      icon: Share,
      onPress: () => dispatch(shareProjectFile(project)),
    },
    {
      label: 'Export .flame',
      description: 'For Apophysis, JWildfire and Fractorium',
      icon: Flame,
      onPress: exportFlame,
    },
  ];

  return (
    <>
      {isVisible && (
        <ActionSheet
          title={project.name}
          actions={[...actions, ...shareActions, ...trailingActions]}
          onDismiss={onDismiss}
        />
      )}
      {pendingFlame && (
        <FlameExportDialog
          flame={pendingFlame}
          onDismiss={() => setPendingFlame(null)}
        />
      )}
    </>
  );
}
