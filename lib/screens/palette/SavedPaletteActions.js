import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {Button, ConfirmDialog, IconButton} from '../../components';
import {isSamePalette} from '../../project/palette-edits';
import {deletePalette, updatePalette} from '../../store/palettes';

/** Deletes `savedPalette`, or updates it if `projectPalette` is an edited copy of it. */
export default function SavedPaletteActions({savedPalette, projectPalette}) {
  const dispatch = useDispatch();
  const [dialogProps, setDialogProps] = useState(null);
  const {name} = savedPalette;
  const isEdited =
    projectPalette.name === name &&
    !isSamePalette(savedPalette, projectPalette);

  const confirmUpdate = () =>
    setDialogProps({
      title: 'Update this palette?',
      message: `“${name}” takes this piece’s colors. Other pieces keep theirs.`,
      confirmLabel: 'Update',
      onConfirm: () => dispatch(updatePalette(projectPalette)),
    });

  const confirmDeletion = () =>
    setDialogProps({
      isDestructive: true,
      title: 'Delete this palette?',
      message: `Pieces that use “${name}” keep their colors.`,
      confirmLabel: 'Delete',
      onConfirm: () => dispatch(deletePalette(name)),
    });

  return (
    <>
      {isEdited && (
        <Button
          isCompact
          label="Update"
          accessibilityLabel={`Update ${name}`}
          onPress={confirmUpdate}
        />
      )}
      <IconButton
        label={`Delete ${name}`}
        icon={Trash}
        variant="plain"
        onPress={confirmDeletion}
      />
      {dialogProps && (
        <ConfirmDialog
          {...dialogProps}
          onDismiss={() => setDialogProps(null)}
        />
      )}
    </>
  );
}
