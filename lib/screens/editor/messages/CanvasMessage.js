import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {flushAutosave, selectSaveStatus} from '../../../store/autosave';
import {sizes, spacing} from '../../../theme';
import Banner from './Banner';
import CoverageBanner from './CoverageBanner';

const FAILURE_PROPS = {icon: TriangleAlert, color: 'warning'};

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingBottom: spacing.sm,
  },
});

/** Reports the height of `children` to `onHeightChange`, and 0 when it unmounts. */
function MeasuredView({onHeightChange, style, children}) {
  useEffect(() => () => onHeightChange(0), [onHeightChange]);
  return (
    <View
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
      style={style}>
      {children}
    </View>
  );
}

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
        <Banner
          {...FAILURE_PROPS}
          title="Free up space to save"
          message="Your changes are still here."
          isCompact={isCompact}
          actions={[{label: 'Retry', onPress: () => dispatch(flushAutosave())}]}
        />
      );
    }
    if (status.phase === 'failed') {
      return (
        <Banner
          {...FAILURE_PROPS}
          title="The picture stopped drawing"
          message="Your piece is safe."
          isCompact={isCompact}
          actions={[{label: 'Retry', onPress: onRetryRender}]}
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
