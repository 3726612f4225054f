import Flame from 'lucide-react-native/icons/flame';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {Callout, ConfirmDialog} from '../../components';
import {serializeFlame} from '../../formats/flame';
import {shareFlameFile, shareProjectFile} from '../../store/sharing';

/**
 * @returns {{
 *   getShareActions: (project: import('../../project/types').Project) => object[],
 *   dialog: React.ReactNode,
 * }} Actions for an `ActionSheet`. The caller renders `dialog`, which asks before an export that
 *   changes the picture.
 */
export function useProjectSharing() {
  const dispatch = useDispatch();
  const [pendingFlame, setPendingFlame] = useState(null);

  function exportFlame(project) {
    const flame = {name: project.name, ...serializeFlame(project)};
    if (flame.warnings.length > 0) {
      setPendingFlame(flame);
    } else {
      dispatch(shareFlameFile(flame));
    }
  }

  const getShareActions = (project) => [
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
      onPress: () => exportFlame(project),
    },
  ];

  const dialog = pendingFlame && (
    <ConfirmDialog
      title="Export with changes?"
      confirmLabel="Export"
      onConfirm={() => dispatch(shareFlameFile(pendingFlame))}
      onDismiss={() => setPendingFlame(null)}>
      {pendingFlame.warnings.map((warning) => (
        <Callout key={warning.title} {...warning} />
      ))}
    </ConfirmDialog>
  );

  return {getShareActions, dialog};
}
