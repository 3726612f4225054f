import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  flushAutosave,
  selectIsDiskFull,
  selectSaveStatus,
} from '../store/autosave';
import {sizes} from '../theme';
import Button from './Button';
import Callout from './Callout';

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
});

/** Says that the open project's edits are not stored, until a save succeeds. Otherwise empty. */
export default function SaveFailureBanner({style}) {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(
    (state) => selectSaveStatus(state) === 'failed',
  );
  const isDiskFull = useSelector(selectIsDiskFull);
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <View style={[styles.container, style]}>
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
