import {useDispatch} from 'react-redux';

import {useServices} from '../../hooks';
import {showNotice} from '../../store/notice-slice';
import {shareFlameFile} from '../../store/sharing';
import WarningList from '../WarningList';
import Dialog from './Dialog';

/** Lists the warnings of `flame`, which is `{name, text, warnings}`, and shares or copies its text. */
export default function FlameExportDialog({flame, onDismiss}) {
  const dispatch = useDispatch();
  const {clipboard} = useServices();

  function copyText() {
    onDismiss();
    clipboard.writeText(flame.text);
    dispatch(showNotice('Copied the flame as text'));
  }

  function shareFile() {
    onDismiss();
    dispatch(shareFlameFile(flame));
  }

  return (
    <Dialog
      title={
        flame.warnings.length > 0 ? 'Export with changes?' : 'Export .flame'
      }
      message="Export a file, or copy its text to paste into a post or another editor."
      actions={[
        {label: 'Cancel', onPress: onDismiss},
        {label: 'Copy', onPress: copyText},
        {label: 'Export', variant: 'primary', onPress: shareFile},
      ]}
      onDismiss={onDismiss}>
      <WarningList warnings={flame.warnings} />
    </Dialog>
  );
}
