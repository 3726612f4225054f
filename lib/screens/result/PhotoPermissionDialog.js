import {Dialog} from '../../components';

/** Follows a denied photo permission. Every answer also calls `onDismiss`. */
export default function PhotoPermissionDialog({
  onOpenSettings,
  onShare,
  onDismiss,
}) {
  const dismissAndCall = (callback) => () => {
    onDismiss();
    callback();
  };
  return (
    <Dialog
      title="No access to Photos"
      message="Allow Filigree to add photos in Settings, or share the file instead."
      onDismiss={onDismiss}
      actions={[
        {label: 'Not now', onPress: onDismiss},
        {label: 'Open Settings', onPress: dismissAndCall(onOpenSettings)},
        {
          label: 'Share instead',
          variant: 'primary',
          onPress: dismissAndCall(onShare),
        },
      ]}
    />
  );
}
