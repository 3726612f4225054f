import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {Dialog} from '../../components';
import {shareCorruptFile} from '../../store/sharing';
import DeleteDialog from './DeleteDialog';

/** Explains why `file` cannot be opened, and offers to share or delete it. */
export default function CorruptFileDialog({file, onDismiss}) {
  const dispatch = useDispatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    return (
      <DeleteDialog
        projectId={file.id}
        title="Delete this piece?"
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title="This piece can’t be opened"
      message={
        file.reason === 'newerVersion'
          ? 'It was saved by a newer version of Filigree. Update the app to open it.'
          : 'Its file is damaged. Your other pieces are fine. You can share the file to try to repair it on a computer.'
      }
      actions={[
        {label: 'Delete', onPress: () => setIsConfirmingDeletion(true)},
        {label: 'Share file', onPress: () => dispatch(shareCorruptFile(file))},
        {label: 'Keep', variant: 'primary', onPress: onDismiss},
      ]}
      onDismiss={onDismiss}
    />
  );
}
