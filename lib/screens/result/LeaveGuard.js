import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmDialog} from '../../components';

/**
 * While it is mounted, asks before any navigation that would remove the screen. Its props are the
 * texts of the `ConfirmDialog`.
 */
export default function LeaveGuard(props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
        {...props}
      />
    )
  );
}
