import pMap from 'p-map';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {Spinner} from '../../components';
import {Chip} from '../../components/output';
import {useJob, useServices} from '../../hooks';
import {sampleFrameProjects} from '../../project/clip';
import {createFitCamera} from '../../project/framing';
import {showNotice} from '../../store/notice-slice';
import {sizes} from '../../theme';

const MEASURED_FRAME_COUNT = 25;

const styles = StyleSheet.create({
  spinner: {width: sizes.touchTarget, height: sizes.touchTarget},
});

/**
 * Passes `onFit` the camera that shows all of `project` throughout `clip`. A change of zoom or of the
 * camera's position leaves that view on purpose, and does not count.
 */
export default function FitButton({project, clip, size, onFit}) {
  const dispatch = useDispatch();
  const {renderer, workerPool} = useServices();
  const [pendingFrames, setPendingFrames] = useState(null);

  const applyBounds = useLatestCallback((boundsList) => {
    setPendingFrames(null);
    if (boundsList.length > 0) {
      onFit(createFitCamera(project.camera, boundsList, size));
    } else {
      dispatch(showNotice('There is nothing to fit. Try Undo.'));
    }
  });

  const measureFrames = useCallback(
    async (signal) => {
      const boundsList = await pMap(
        pendingFrames,
        (frame) => renderer.measureBounds(frame, signal),
        {concurrency: workerPool.workerCount},
      ).catch(() => []);
      if (!signal.aborted) {
        applyBounds(boundsList.filter(Boolean));
      }
    },
    [applyBounds, pendingFrames, renderer, workerPool],
  );
  useJob(measureFrames, pendingFrames !== null);

  return pendingFrames ? (
    <Spinner label="Fitting the clip" style={styles.spinner} />
  ) : (
    <Chip
      isRound
      label="Fit"
      accessibilityHint="Keeps the whole clip in view"
      onPress={() =>
        setPendingFrames(
          sampleFrameProjects({...project, clip}, MEASURED_FRAME_COUNT),
        )
      }
    />
  );
}
