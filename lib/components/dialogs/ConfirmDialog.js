import Dialog from './Dialog';

/** Asks before an action. Either answer calls `onDismiss`. */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onDismiss,
  ...props
}) {
  const confirmAction = {
    label: confirmLabel,
    variant: isDestructive ? 'destructive' : 'primary',
    onPress() {
      onDismiss();
      onConfirm();
    },
  };
  return (
    <Dialog
      actions={[{label: cancelLabel, onPress: onDismiss}, confirmAction]}
      onDismiss={onDismiss}
      {...props}
    />
  );
}
