import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {flushAutosave, selectSaveStatus} from '../../../store/autosave';
import {sizes, spacing} from '../../../theme';
import Banner from './Banner';
import CoverageBanner from './CoverageBanner';
import FailureBanner from './FailureBanner';
import MeasuredView from './MeasuredView';

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingBottom: spacing.sm,
  },
});

/** Shows the most urgent of: a failure, the reason for an empty canvas, and `hint`. */
export default function CanvasMessage({
  status,
  hint,
  isCompact,
  onRetryRender,
  onHeightChange,
}) {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(
    (state) => selectSaveStatus(state) === 'failed',
  );

  function renderBanner() {
    if (hasSaveFailed) {
      return (
        <FailureBanner
          title="Free up space to save"
          message="Your changes are still here."
          isCompact={isCompact}
          onRetry={() => dispatch(flushAutosave())}
        />
      );
    }
    if (status.phase === 'failed') {
      return (
        <FailureBanner
          title="The picture stopped drawing"
          message="Your piece is safe."
          isCompact={isCompact}
          onRetry={onRetryRender}
        />
      );
    }
    if (status.coverage !== 'normal') {
      return (
        <CoverageBanner coverage={status.coverage} isCompact={isCompact} />
      );
    }
    return hint && <Banner {...hint} />;
  }

  const banner = renderBanner();
  return (
    banner && (
      <MeasuredView onHeightChange={onHeightChange} style={styles.container}>
        {banner}
      </MeasuredView>
    )
  );
}
