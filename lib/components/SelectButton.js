import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../theme';
import ActionSheet from './dialogs/ActionSheet';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  value: {flexShrink: 1},
});

/**
 * Shows `selectedLabel`, and opens a list of `options`, each
 * `{value, label, isSelected, description?, disabledReason?}`. Choosing the selected one changes
 * nothing.
 */
export default function SelectButton({
  label,
  selectedLabel,
  options,
  onChange,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = options.map(({value, isSelected, ...rowProps}) => ({
    ...rowProps,
    role: 'radio',
    'aria-checked': isSelected,
    children: isSelected && <Icon icon={Check} color="accent" />,
    onPress() {
      if (!isSelected) {
        onChange(value);
      }
    },
  }));
  return (
    <>
      <Touchable
        label={`${label}, ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}>
        <Text variant="captionBold" style={styles.value}>
          {selectedLabel}
        </Text>
        <Icon icon={ChevronsUpDown} color="secondary" size={16} />
      </Touchable>
      {isOpen && (
        <ActionSheet
          title={label}
          actions={actions}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
