import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, ListRow, SwitchRow} from '../../../components';
import {
  selectIsPostEdited,
  selectTarget,
  setPostTarget,
} from '../../../store/editor';
import ExpandedContent from './ExpandedContent';

/** A collapsed section with the switch to the target's post affine, followed by `children`. */
export default function AdvancedControls({targetId, description, children}) {
  const dispatch = useDispatch();
  const isPostEdited = useSelector((state) =>
    selectIsPostEdited(state, targetId),
  );
  const hasPost = useSelector(
    (state) => selectTarget(state, targetId).post !== null,
  );
  const [isExpanded, setIsExpanded] = useState(isPostEdited);
  return (
    <>
      <ListRow
        label="Advanced"
        description={
          hasPost ? 'A frame after the bends is in use' : description
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />
      </ListRow>
      {isExpanded && (
        <ExpandedContent>
          <SwitchRow
            label="Edit the frame after the bends"
            description="Also called the post transform"
            value={isPostEdited}
            onChange={(value) =>
              dispatch(setPostTarget(value ? targetId : null))
            }
          />
          {children}
        </ExpandedContent>
      )}
    </>
  );
}
