import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme';
import {Icon, Text, Touchable} from '..';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  wide: {paddingHorizontal: spacing.lg},
  checked: {borderColor: colors.accent},
});

/**
 * A choice that is outlined while `isChecked`. It shows `icon` if it has one, else `label`, which
 * must be short if `isRound`.
 */
export default function Chip({label, icon, isRound, isChecked, ...props}) {
  return (
    <Touchable
      label={label}
      aria-checked={isChecked}
      style={[
        styles.chip,
        !isRound && styles.wide,
        isChecked && styles.checked,
      ]}
      {...props}>
      {icon ? (
        <Icon icon={icon} />
      ) : (
        <Text
          variant="captionBold"
          color={props.disabledReason ? 'disabled' : 'text'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
