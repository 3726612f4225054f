import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {FlameTile, Gradient, Text, Touchable} from '../../../../components';
import {selectSettledProject, updateProject} from '../../../../store/editor';
import {colors, radii} from '../../../../theme';

const IMAGE_SIZE = 68;
const RING_WIDTH = 2;
const RING_GAP = 2;

/** The width of a tile in points, including its selection ring. */
export const VARIANT_TILE_WIDTH = IMAGE_SIZE + 2 * (RING_WIDTH + RING_GAP);

const styles = StyleSheet.create({
  tile: {width: VARIANT_TILE_WIDTH, gap: 2},
  ring: {
    padding: RING_GAP,
    borderRadius: radii.control + RING_WIDTH + RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  image: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.hairline,
  },
  gradient: {position: 'absolute', right: 0, bottom: 0, left: 0, height: 5},
  label: {textAlign: 'center'},
});

/** Renders the open project with `fields` replaced, while `isVisible`. A tap applies them. */
function VariantTile({label, fields, isSelected, isVisible}) {
  const dispatch = useDispatch();
  const project = useSelector(selectSettledProject);
  const variant = useMemo(() => ({...project, ...fields}), [fields, project]);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => dispatch(updateProject(fields))}
      style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.image}>
          <FlameTile project={isVisible ? variant : null} size={IMAGE_SIZE} />
          {fields.palette && (
            <Gradient stops={fields.palette.stops} style={styles.gradient} />
          )}
        </View>
      </View>
      <Text
        variant="label"
        color={isSelected ? 'text' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export default memo(VariantTile);
