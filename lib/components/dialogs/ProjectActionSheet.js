import Flame from 'lucide-react-native/icons/flame';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {serializeFlame} from '../../formats/flame';
import {shareFlameFile, shareProjectFile} from '../../store/sharing';
import Callout from '../Callout';
import ActionSheet from './ActionSheet';
import ConfirmDialog from './ConfirmDialog';

/**
 * While `isVisible`, lists `actions`, the commands that share `project`, and `trailingActions`. Keep
 * it mounted after `onDismiss`: it then asks before an export that changes the image.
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

  function exportFlame() {
    const flame = {name: project.name, ...serializeFlame(project)};
    if (flame.warnings.length > 0) {
      setPendingFlame(flame);
    } else {
      dispatch(shareFlameFile(flame));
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
        <ConfirmDialog
          title="Export with changes?"
          confirmLabel="Export"
          onConfirm={() => dispatch(shareFlameFile(pendingFlame))}
          onDismiss={() => setPendingFlame(null)}>
          {pendingFlame.warnings.map((warning) => (
            <Callout key={warning.title} {...warning} />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
