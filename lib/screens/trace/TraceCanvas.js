import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getTargetAppearance} from '../../components';
import {AffineHandles, createDefaultLayout} from '../../components/handles';
import {useAnimationFrames} from '../../hooks';
import {LENS_ID} from '../../project/limits';
import {findTarget} from '../../project/targets';
import SampleCloud from './SampleCloud';
import SegmentTrail from './SegmentTrail';

const STEP_DURATION_MS = 5000;

/** A finished trail stays this long before it starts again. */
const LOOP_PAUSE_MS = 1200;

/** Opacity of the background over the image while a trail is shown. */
const TRAIL_COVER_OPACITY = 0.55;

/** In the last step, the dots fade into the image from this progress on. */
const FADE_START = 0.7;

const styles = StyleSheet.create({
  cover: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

/**
 * Animates the `segments` of one step over the image, or without them the `samples`. A step that
 * starts paused is shown complete.
 */
export default function TraceCanvas({
  project,
  targetId,
  segments,
  samples,
  view,
  isPlaying,
}) {
  const [elapsedMs, setElapsedMs] = useState(isPlaying ? 0 : STEP_DURATION_MS);
  const progress = Math.min(elapsedMs / STEP_DURATION_MS, 1);
  const dotOpacity = Math.min((1 - progress) / (1 - FADE_START), 1);
  const loopDurationMs = segments ? STEP_DURATION_MS + LOOP_PAUSE_MS : Infinity;

  useAnimationFrames(
    (frameMs) =>
      setElapsedMs((previous) => (previous + frameMs) % loopDurationMs),
    isPlaying && (Boolean(segments) || progress < 1),
  );

  return (
    <>
      <View
        style={[
          styles.cover,
          {
            backgroundColor: project.background,
            opacity: segments ? TRAIL_COVER_OPACITY : dotOpacity,
          },
        ]}
      />
      {targetId !== undefined && (
        <AffineHandles
          isSelected
          layout={createDefaultLayout(findTarget(project, targetId), view)}
          appearance={getTargetAppearance(project, targetId)}
          isLens={targetId === LENS_ID}
        />
      )}
      {segments ? (
        <SegmentTrail
          segments={segments}
          viewAffine={view.affine}
          progress={progress}
        />
      ) : (
        <SampleCloud
          samples={samples}
          project={project}
          viewAffine={view.affine}
          progress={progress / FADE_START}
          opacity={dotOpacity}
        />
      )}
    </>
  );
}
