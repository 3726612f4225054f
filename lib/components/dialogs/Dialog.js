import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import {colors, radii, spacing} from '../../theme';
import Button from '../Button';
import {useKeyboardHeight} from '../hooks/use-keyboard-height';
import Text from '../Text';
import {useHasMounted} from './use-has-mounted';

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    marginHorizontal: 0,
    marginTop: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  body: {flexShrink: 1, marginTop: 0},
  content: {gap: spacing.md, padding: spacing.screen},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {flexGrow: 1, minWidth: '45%'},
});

/**
 * A modal dialog, shown while it is mounted. `actions` are the props of its buttons, the main one
 * last. `isDismissable: false` ignores taps outside it; the back button still calls `onDismiss`.
 */
export default function Dialog({
  title,
  message,
  actions,
  isDismissable = true,
  onDismiss,
  children,
}) {
  const hasMounted = useHasMounted();
  const marginBottom = useKeyboardHeight() + spacing.sm;
  return (
    <Portal>
      <PaperDialog
        visible={hasMounted}
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={onDismiss}
        style={[styles.dialog, {marginBottom}]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message && <Text color="secondary">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} style={styles.action} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </PaperDialog>
    </Portal>
  );
}
