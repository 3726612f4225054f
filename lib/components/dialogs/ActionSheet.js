import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {useIsTablet} from '../../hooks';
import {colors, radii, sizes, spacing} from '../../theme';
import {useGuardedPress} from '../gestures/DoubleTapGuard';
import ListRow from '../ListRow';
import Text from '../Text';
import {useIsModalVisible} from './use-is-modal-visible';
import {useModalSize} from './use-modal-size';

const styles = StyleSheet.create({
  phoneWrapper: {justifyContent: 'flex-end', padding: spacing.sm},
  sheet: {
    alignSelf: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  body: {flexShrink: 1},
  title: {marginHorizontal: spacing.screen, marginVertical: spacing.lg},
  list: {borderTopWidth: 1, borderColor: colors.hairline},
  content: {paddingHorizontal: spacing.screen, paddingVertical: spacing.sm},
});

/**
 * A list of commands, shown while it is mounted: within reach of the thumb on a phone, centered on
 * a tablet. `actions` are the props of its `ListRow`s. Choosing one also calls `onDismiss`.
 */
export default function ActionSheet({title, actions, onDismiss}) {
  const isVisible = useIsModalVisible();
  const isTablet = useIsTablet();
  // The header's height leaves some backdrop to tap above a long list.
  const size = useModalSize({
    horizontal: 2 * spacing.sm,
    vertical: sizes.header + spacing.sm,
  });
  const handleDismiss = useGuardedPress(onDismiss);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel="Close"
        onDismiss={handleDismiss}
        style={!isTablet && styles.phoneWrapper}
        contentContainerStyle={[styles.sheet, size]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </Text>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.list}
            contentContainerStyle={styles.content}>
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
    </Portal>
  );
}
