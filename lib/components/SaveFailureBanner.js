import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  flushAutosave,
  selectHasSaveFailed,
  selectIsDiskFull,
} from '../store/autosave';
import {contentColumn} from '../theme';
import Button from './Button';
import Callout from './Callout';

/** Says that the open project's edits are not stored, until a save succeeds. Otherwise empty. */
export default function SaveFailureBanner({style}) {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const isDiskFull = useSelector(selectIsDiskFull);
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <View style={[contentColumn, style]}>
      <Callout
        title="Not saved"
        message={
          isDiskFull ? 'Free up space to save' : 'Your changes are still here'
        }
        action={
          <Button
            isCompact
            variant="text"
            label="Retry"
            onPress={() => dispatch(flushAutosave())}
          />
        }
      />
    </View>
  );
}
