import {ConfirmDialog, Text, WarningList} from '../../components';
import {formatCount} from '../../project/describe-project';

const MAX_LISTED_ENTRY_COUNT = 20;

const summarizeWarnings = ({project, warnings}) => ({
  title: project.name,
  message: Array.from(new Set(warnings.map(({message}) => message))).join('\n'),
});

/** Lists the warnings of `entries` before they are saved. Other props go to the `ConfirmDialog`. */
export default function SaveWarningsDialog({entries, ...props}) {
  const omittedCount = entries.length - MAX_LISTED_ENTRY_COUNT;
  return (
    <ConfirmDialog
      title="Save with changes?"
      message={`Filigree couldn’t keep everything in ${formatCount(entries.length, 'piece')}.`}
      confirmLabel="Save"
      {...props}>
      <WarningList
        warnings={entries
          .slice(0, MAX_LISTED_ENTRY_COUNT)
          .map(summarizeWarnings)}
      />
      {omittedCount > 0 && (
        <Text variant="caption" color="secondary">
          {`And ${omittedCount} more. Tap the warning under a piece to read it.`}
        </Text>
      )}
    </ConfirmDialog>
  );
}
