import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmDialog} from '../../components';

/** While it is mounted, asks before any navigation that would remove the screen. */
export default function LeaveGuard() {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title="Stop rendering?"
        message="The progress so far will be lost."
        cancelLabel="Keep going"
        confirmLabel="Stop"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
