import {ActivityIndicator} from 'react-native';

import {colors} from '../theme';

/** Shows that work of unknown length is under way. */
export default function Spinner({label, color = colors.accent, style}) {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={color}
      style={style}
    />
  );
}
