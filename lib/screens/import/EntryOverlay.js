import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {Button, Header, Screen} from '../../components';
import {useBackButton} from '../../hooks';
import {colors} from '../../theme';
import EntryPreview from './EntryPreview';

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
});

/** Covers the chooser with one of its entries, so that the grid keeps its scroll position. */
export default function EntryOverlay({entry, isSelected, onToggle, onClose}) {
  useBackButton(onClose);

  function toggleAndClose() {
    onToggle();
    onClose();
  }

  return (
    <View style={styles.overlay}>
      <Screen
        isWide
        header={
          <Header
            title="Preview"
            backIcon={X}
            backLabel="Close"
            onBack={onClose}
          />
        }
        footer={
          <Button
            variant={isSelected ? 'secondary' : 'primary'}
            label={isSelected ? 'Deselect this piece' : 'Select this piece'}
            onPress={toggleAndClose}
          />
        }>
        <EntryPreview entry={entry} />
      </Screen>
    </View>
  );
}
