import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {colors, radii, sizes, spacing} from '../../theme';
import DoubleTapGuard from '../gestures/DoubleTapGuard';
import ListRow from '../ListRow';
import Text from '../Text';
import {useIsModalVisible} from './use-is-modal-visible';
import {useModalWidth} from './use-modal-width';

const styles = StyleSheet.create({
  // The top padding leaves some backdrop to tap above a long list.
  wrapper: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    paddingTop: sizes.header,
  },
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  body: {flexShrink: 1},
  content: {padding: spacing.screen, paddingBottom: spacing.sm},
  title: {marginBottom: spacing.sm},
});

/**
 * A list of commands within reach of the thumb, shown while it is mounted. `actions` are the props
 * of its `ListRow`s. Choosing one also calls `onDismiss`.
 */
export default function ActionSheet({title, actions, onDismiss}) {
  const isVisible = useIsModalVisible();
  const width = useModalWidth(spacing.sm);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel="Close"
        onDismiss={onDismiss}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, {width}]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                {...action}
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
            ))}
          </ScrollView>
        </View>
      </Modal>
      <DoubleTapGuard />
    </Portal>
  );
}
