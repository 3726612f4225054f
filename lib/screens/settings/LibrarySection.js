import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, ListRow, Row, Spinner, Text} from '../../components';
import {describeCounts} from '../../project/describe-project';
import {
  selectCorruptFiles,
  selectExportableCorruptFiles,
  selectLibraryEntries,
} from '../../store/library';
import {selectSavedPalettes} from '../../store/palettes';
import {shareLibrary} from '../../store/sharing';
import {spacing} from '../../theme';
import SettingsGroup from './SettingsGroup';

const styles = StyleSheet.create({
  statement: {gap: spacing.xs, paddingVertical: spacing.sm},
  statementTitle: {flex: 1},
});

/** Says what the export does with the project files that did not open. */
function selectCorruptFileNote(state) {
  const copiedCount = selectExportableCorruptFiles(state).length;
  const omittedCount = selectCorruptFiles(state).length - copiedCount;
  const copiedPieces = describeCounts({piece: copiedCount});
  const omittedPieces = describeCounts({piece: omittedCount});
  return [
    copiedPieces &&
      ` It also keeps a copy of ${copiedPieces} that can’t be opened.`,
    omittedPieces && ` It leaves out ${omittedPieces} that couldn’t be loaded.`,
  ].join('');
}

/** The privacy statement, and the export that serves as a backup. */
export default function LibrarySection() {
  const dispatch = useDispatch();
  const projectCount = useSelector(selectLibraryEntries).length;
  const savedPalettes = useSelector(selectSavedPalettes);
  const corruptFileNote = useSelector(selectCorruptFileNote);
  const [isExporting, setIsExporting] = useState(false);
  const contents = describeCounts({
    piece: projectCount,
    palette: savedPalettes.length,
  });
  const isEmpty = contents === '';

  async function exportLibrary() {
    if (!isExporting) {
      setIsExporting(true);
      await dispatch(shareLibrary());
      setIsExporting(false);
    }
  }

  return (
    <SettingsGroup title="Your pieces">
      <View style={styles.statement}>
        <Row>
          <Icon icon={ShieldCheck} color="accent" />
          <Text variant="bodyBold" style={styles.statementTitle}>
            Everything stays on this device
          </Text>
        </Row>
        <Text variant="caption" color="secondary">
          Nothing leaves it unless you share it. There are no accounts, ads or
          tracking, and no cloud backup: deleting the app deletes your pieces,
          so export them now and then.
        </Text>
      </View>
      <ListRow
        label="Export all pieces"
        description={`${contents}, in one file that Import restores.${corruptFileNote}`}
        disabledReason={isEmpty && 'There is nothing to export yet.'}
        aria-busy={isExporting}
        onPress={exportLibrary}>
        {isExporting ? (
          <Spinner label="Exporting" />
        ) : (
          <Icon icon={Share} color={isEmpty ? 'disabled' : 'secondary'} />
        )}
      </ListRow>
    </SettingsGroup>
  );
}
