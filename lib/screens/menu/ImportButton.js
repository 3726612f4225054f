import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Import from 'lucide-react-native/icons/import';
import {useState} from 'react';

import {ActionSheet, IconButton} from '../../components';
import {useClipboardImport, useFilePicker} from '../../hooks';

/** Offers to import a file or the text on the clipboard. */
export default function ImportButton() {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      label: 'Choose a file',
      description: 'A piece, a backup, flames or palettes',
      icon: FolderOpen,
      onPress: useFilePicker(),
    },
    {
      label: 'Paste',
      description: 'A flame that you copied as text',
      icon: ClipboardPaste,
      onPress: useClipboardImport(),
    },
  ];
  return (
    <>
      <IconButton
        label="Import"
        icon={Import}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title="Import"
          actions={actions}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
