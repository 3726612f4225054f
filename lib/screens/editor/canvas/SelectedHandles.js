import {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';

import {
  AffineHandles,
  formatPoint,
  formatPolyline,
  OutlinedPath,
  OutlinedText,
  Overlay,
} from '../../../components/handles';
import {addVectors} from '../../../math/vector';
import {LENS_ID} from '../../../project/limits';
import {
  selectCurrentBendIndex,
  selectIsPostEdited,
} from '../../../store/editor';
import {colors, sizes, spacing} from '../../../theme';
import {useBends, useEditedAffine, useTargetAppearance} from '../use-target';
import BendReadout from './BendReadout';
import {createBentGrid, formatGridPath, getGridCorners} from './bent-grid';
import {resolveHandleGeometry} from './handle-geometry';

const POST_LABEL_OFFSET = {x: 0, y: -28};

/** Returns the affine that maps the unit vectors to the arrows of `layout`. */
function getDisplayAffine({origin, x, y}) {
  return {
    a: x.x - origin.x,
    b: y.x - origin.x,
    c: origin.x,
    d: x.y - origin.y,
    e: y.y - origin.y,
    f: origin.y,
  };
}

/** The selected affine with its handles and its bent grid, in a layer of its own. */
export default function SelectedHandles({
  targetId,
  view,
  pinnedProjection,
  cornerOffset,
}) {
  const affine = useEditedAffine(targetId);
  const bends = useBends(targetId);
  const appearance = useTargetAppearance(targetId);
  const isPost = useSelector((state) => selectIsPostEdited(state, targetId));
  const bendIndex = useSelector((state) =>
    selectCurrentBendIndex(state, targetId),
  );
  const {layout} = resolveHandleGeometry(
    {targetId, affine},
    view,
    pinnedProjection,
  );
  const corner = cornerOffset
    ? addVectors(layout.corner, cornerOffset)
    : layout.corner;
  const grid = createBentGrid(bends, affine);
  const displayAffine = getDisplayAffine(layout);
  const draggedBend = cornerOffset && bends[bendIndex];

  return (
    <>
      <Overlay
        points={[
          ...getGridCorners(grid, displayAffine),
          layout.x,
          layout.y,
          corner,
        ]}
        margin={spacing.xs}>
        <OutlinedPath
          d={formatGridPath(grid, displayAffine)}
          color={colors.text}
          width={grid.isDotted ? 2 : 1}
          strokeLinejoin="bevel"
          strokeOpacity={cornerOffset ? 0.55 : 0.16}
        />
        <OutlinedPath
          d={formatPolyline([layout.x, corner, layout.y])}
          color={colors.text}
          width={1}
          strokeDasharray="3 6"
          strokeOpacity={0.5}
        />
      </Overlay>
      <AffineHandles
        isSelected
        layout={layout}
        appearance={appearance}
        isLens={targetId === LENS_ID}
      />
      <Overlay
        points={isPost ? [corner, layout.origin] : [corner]}
        margin={sizes.touchTarget}>
        {isPost && (
          <OutlinedText position={addVectors(layout.origin, POST_LABEL_OFFSET)}>
            after bends
          </OutlinedText>
        )}
        <Path
          testID="handle-corner"
          d={`M${formatPoint(corner)}m0 -11l11 11l-11 11l-11 -11z`}
          fill={draggedBend ? colors.accent : colors.background}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Overlay>
      {draggedBend && <BendReadout bend={draggedBend} top={view.bounds.top} />}
    </>
  );
}
