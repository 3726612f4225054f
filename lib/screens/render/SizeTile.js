import {StyleSheet, View} from 'react-native';

import {OptionTile} from '../../components/output';
import {scaleSize} from '../../renderer/image-size';
import {colors} from '../../theme';

/** Outlines of equal area look equally large. */
const OUTLINE_AREA = 24 ** 2;

const styles = StyleSheet.create({
  outlineBounds: {height: 38, justifyContent: 'center'},
  outline: {borderRadius: 4, borderWidth: 1.5, borderColor: colors.secondary},
  dashed: {borderStyle: 'dashed'},
  selected: {borderColor: colors.accent},
});

/** One choice of size, pictured as an outline with the aspect ratio of `size`. */
export default function SizeTile({label, size, isDashed, isSelected, onPress}) {
  const outlineScale = Math.sqrt(OUTLINE_AREA / (size.width * size.height));
  return (
    <OptionTile
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}>
      <View style={styles.outlineBounds}>
        <View
          style={[
            styles.outline,
            scaleSize(size, outlineScale),
            isDashed && styles.dashed,
            isSelected && styles.selected,
          ]}
        />
      </View>
    </OptionTile>
  );
}
