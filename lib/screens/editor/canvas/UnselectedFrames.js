import {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {
  ArrowFrame,
  createDefaultLayout,
  Overlay,
} from '../../../components/frames';
import {LENS_ID} from '../../../project/limits';
import {selectTargetIds} from '../../../store/editor';
import {useFrameAffine, useTargetAppearance} from '../use-target';

function UnselectedFrame({targetId, view}) {
  const affine = useFrameAffine(targetId);
  const appearance = useTargetAppearance(targetId);
  return (
    <ArrowFrame
      layout={createDefaultLayout(affine, view)}
      appearance={appearance}
      isLens={targetId === LENS_ID}
    />
  );
}

/** The other frames, in a layer that a drag does not draw again. */
function UnselectedFrames({selectedTargetId, view}) {
  const targetIds = useSelector(selectTargetIds, shallowEqual);
  return (
    <Overlay>
      {targetIds
        .filter((targetId) => targetId !== selectedTargetId)
        .map((targetId) => (
          <UnselectedFrame key={targetId} targetId={targetId} view={view} />
        ))}
    </Overlay>
  );
}

export default memo(UnselectedFrames);
