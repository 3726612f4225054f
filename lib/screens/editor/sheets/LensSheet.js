import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, ListRow, SwitchRow} from '../../../components';
import {getBendDefinition} from '../../../engine/bends';
import {LENS_ID} from '../../../project/limits';
import {
  selectIsLensEnabled,
  selectProject,
  setLensEnabled,
  setOpenSheet,
  setSelectedTarget,
} from '../../../store/editor';
import AdvancedControls from './AdvancedControls';
import AffineControls from './AffineControls';
import BendTile from './bends/BendTile';
import LensIntroduction from './LensIntroduction';
import SheetScrollView from './SheetScrollView';

/** Switches the Lens on or off, and edits its affine. */
export default function LensSheet() {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsLensEnabled);
  const bendType = useSelector(
    (state) => selectProject(state).lens?.bend?.type,
  );

  function openLensBends() {
    dispatch(setSelectedTarget(LENS_ID));
    dispatch(setOpenSheet('bends'));
  }

  return (
    <SheetScrollView>
      <SwitchRow
        label="Use the Lens"
        description="Reshapes the finished picture"
        value={isEnabled}
        onChange={(value) => dispatch(setLensEnabled(value))}
      />
      {isEnabled ? (
        <>
          <ListRow
            label="Lens bend"
            description={
              bendType
                ? getBendDefinition(bendType).label
                : 'None yet. Try Julia or Spherical.'
            }
            onPress={openLensBends}>
            {bendType && <BendTile />}
            <Icon icon={ChevronRight} color="secondary" />
          </ListRow>
          <AffineControls targetId={LENS_ID} />
          <AdvancedControls targetId={LENS_ID} />
        </>
      ) : (
        <LensIntroduction />
      )}
    </SheetScrollView>
  );
}
