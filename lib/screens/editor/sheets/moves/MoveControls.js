import AdvancedControls from '../AdvancedControls';
import AffineControls from '../AffineControls';
import ExpandedContent from '../ExpandedContent';
import MoveField from '../MoveField';
import TransitionControls from './TransitionControls';

/** The controls under an expanded `MoveRow`. They must be direct children of a `SheetScrollView`. */
export default function MoveControls({moveId}) {
  return (
    <>
      <ExpandedContent>
        <MoveField
          moveId={moveId}
          name="weight"
          label="Weight"
          hint="how often it is picked"
          isLogarithmic
        />
        <AffineControls targetId={moveId} />
      </ExpandedContent>
      <AdvancedControls
        targetId={moveId}
        description="Opacity, Goes to and a second frame">
        <MoveField
          moveId={moveId}
          name="opacity"
          label="Opacity"
          hint="at 0 it steers but doesn’t draw"
        />
        <TransitionControls moveId={moveId} />
      </AdvancedControls>
    </>
  );
}
