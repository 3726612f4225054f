import {memo} from 'react';
import {useSelector} from 'react-redux';

import {AffineHandles} from '../../../components/handles';
import {LENS_ID} from '../../../project/limits';
import {selectEditedAffines} from '../../../store/editor';
import {useTargetAppearance} from '../use-target';
import {resolveHandleGeometries} from './handle-geometry';

function TargetHandles({targetId, layout}) {
  const appearance = useTargetAppearance(targetId);
  return (
    <AffineHandles
      layout={layout}
      appearance={appearance}
      isLens={targetId === LENS_ID}
    />
  );
}

/** The handles of the other targets. A drag of the selected one does not render them again. */
function UnselectedHandles({selectedTargetId, view, pinnedProjection}) {
  const targets = useSelector(
    selectEditedAffines,
    (previous, next) =>
      previous === next ||
      (Boolean(pinnedProjection?.isDragging) &&
        previous.length === next.length &&
        previous.every(
          ({targetId}, index) => targetId === next[index].targetId,
        )),
  );
  return resolveHandleGeometries(
    targets,
    selectedTargetId,
    view,
    pinnedProjection,
  )
    .filter(({targetId}) => targetId !== selectedTargetId)
    .map(({targetId, layout}) => (
      <TargetHandles key={targetId} targetId={targetId} layout={layout} />
    ));
}

export default memo(UnselectedHandles);
