import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useSelector} from 'react-redux';

import {SaveFailureBanner} from '../../../components';
import {selectSaveStatus} from '../../../store/autosave';
import {selectDisplayedProject, selectProject} from '../../../store/editor';
import Banner from './Banner';
import CoverageBanner from './CoverageBanner';
import {useHasOverflowed} from './use-has-overflowed';
import {useHints} from './use-hints';

const selectHasSaveFailed = (state) => selectSaveStatus(state) === 'failed';

const selectIsPreviewing = (state) =>
  selectDisplayedProject(state) !== selectProject(state);

/**
 * @param {object} options
 * @param {import('../../../renderer/live').LiveStatus} options.status
 * @param {boolean} options.isCompact A banner shows only its title.
 * @param {boolean} options.canShowHint
 * @param {() => void} options.onRetryRender
 * @returns {React.ReactElement | null} The banner for the most urgent of a failure, a coverage
 *   other than `normal`, and a hint.
 */
export function useCanvasMessage({
  status,
  isCompact,
  canShowHint,
  onRetryRender,
}) {
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const isPreviewing = useSelector(selectIsPreviewing);
  const hasOverflowed = useHasOverflowed();
  const hint = useHints();
  const coverage =
    status.coverage === 'normal' && hasOverflowed
      ? 'overflowed'
      : status.coverage;
  if (hasSaveFailed) {
    return <SaveFailureBanner />;
  }
  if (status.phase === 'failed') {
    return (
      <Banner
        icon={TriangleAlert}
        color="warning"
        title="The picture stopped drawing"
        message="Your piece is safe."
        isCompact={isCompact}
        actions={[{label: 'Retry', onPress: onRetryRender}]}
      />
    );
  }
  // Undo and Fit act on the project, so they cannot correct the coverage of a preview.
  if (coverage !== 'normal' && !isPreviewing) {
    return <CoverageBanner coverage={coverage} isCompact={isCompact} />;
  }
  return hint && canShowHint ? <Banner {...hint} /> : null;
}
