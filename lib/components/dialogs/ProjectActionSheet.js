import Flame from 'lucide-react-native/icons/flame';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {serializeFlame} from '../../formats/flame';
import {shareProjectFile} from '../../store/sharing';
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
  const [pendingFlame, setPendingFlame] = useState(null);

  const exportFlame = () =>
    setPendingFlame({name: project.name, ...serializeFlame(project)});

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
