import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import {useKeyboardHeight} from '../../hooks';
import {colors, radii, spacing} from '../../theme';
import Button from '../Button';
import {useGuardedPress} from '../gestures/DoubleTapGuard';
import TouchBlocker from '../gestures/TouchBlocker';
import Text from '../Text';
import {useIsModalVisible} from './use-is-modal-visible';
import {useModalSize} from './use-modal-size';

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginTop: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  body: {
    flexShrink: 1,
    overflow: 'hidden',
    marginTop: 0,
    borderRadius: radii.sheet,
  },
  content: {
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    padding: spacing.screen,
    paddingTop: spacing.sm,
  },
  action: {flexGrow: 1},
});

/** Just under half of a row, so that two buttons are either equally wide or stacked. */
const getMinActionWidth = (dialogWidth) =>
  dialogWidth / 2 - spacing.screen - spacing.sm;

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
  const isVisible = useIsModalVisible();
  const marginBottom = useKeyboardHeight() + spacing.sm;
  const {width, maxHeight} = useModalSize({
    horizontal: 2 * spacing.screen,
    vertical: spacing.sm + marginBottom,
  });
  const handleDismiss = useGuardedPress(onDismiss);
  return (
    <Portal>
      {/* On Android, gestures pass through Paper's disabled backdrop. */}
      {isVisible && <TouchBlocker />}
      <PaperDialog
        visible={isVisible}
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={handleDismiss}
        style={[styles.dialog, {width, maxHeight, marginBottom}]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <View
                key={action.label}
                style={[styles.action, {minWidth: getMinActionWidth(width)}]}>
                <Button {...action} />
              </View>
            ))}
          </View>
        </View>
      </PaperDialog>
    </Portal>
  );
}
