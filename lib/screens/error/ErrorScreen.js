import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button, Screen, StatusMessage} from '../../components';
import {
  flushAutosave,
  selectSaveStatus,
  stopEditing,
} from '../../store/autosave';

const MESSAGES = {
  pending: 'Saving your work…',
  saved: 'Your work is saved, so you can carry on.',
  failed:
    'Your latest changes couldn’t be saved. Free up some space, then try again.',
};

/** Saves the open project after an unexpected error, and leads back to the Menu. */
export default function ErrorScreen({resetErrorBoundary}) {
  const dispatch = useDispatch();
  const saveStatus = useSelector(selectSaveStatus);
  const hasSaveFailed = saveStatus === 'failed';

  useEffect(() => {
    dispatch(flushAutosave());
  }, [dispatch]);

  async function returnToMenu(options) {
    if (await dispatch(stopEditing(options))) {
      resetErrorBoundary();
    }
  }

  return (
    <Screen
      isCentered
      footer={
        <>
          <Button
            variant="primary"
            label={hasSaveFailed ? 'Retry' : 'Back to my pieces'}
            isBusy={saveStatus === 'pending'}
            onPress={returnToMenu}
          />
          {hasSaveFailed && (
            <Button
              label="Leave without saving"
              onPress={() => returnToMenu({shouldDiscardEdits: true})}
            />
          )}
        </>
      }>
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title="Something went wrong"
        message={MESSAGES[saveStatus]}
      />
    </Screen>
  );
}
