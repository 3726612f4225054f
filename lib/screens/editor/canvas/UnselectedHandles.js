import {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {
  AffineHandles,
  createDefaultLayout,
  Overlay,
} from '../../../components/handles';
import {LENS_ID} from '../../../project/limits';
import {selectTargetIds} from '../../../store/editor';
import {useEditedAffine, useTargetAppearance} from '../use-target';

function TargetHandles({targetId, view}) {
  const affine = useEditedAffine(targetId);
  const appearance = useTargetAppearance(targetId);
  return (
    <AffineHandles
      layout={createDefaultLayout(affine, view)}
      appearance={appearance}
      isLens={targetId === LENS_ID}
    />
  );
}

/** The other affines, in a layer that a drag does not draw again. */
function UnselectedHandles({selectedTargetId, view}) {
  const targetIds = useSelector(selectTargetIds, shallowEqual);
  return (
    <Overlay>
      {targetIds
        .filter((targetId) => targetId !== selectedTargetId)
        .map((targetId) => (
          <TargetHandles key={targetId} targetId={targetId} view={view} />
        ))}
    </Overlay>
  );
}

export default memo(UnselectedHandles);
