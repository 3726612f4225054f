import {useNavigation} from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  Gradient,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../../components';
import {
  selectDisplayedPalette,
  shufflePalette,
} from '../../../../store/project-palette';
import {colors, radii, spacing} from '../../../../theme';
import SheetScrollView from '../SheetScrollView';
import FieldTabs from './FieldTabs';
import PaletteStrip from './PaletteStrip';
import PhotoPaletteButton from './PhotoPaletteButton';

const FIELDS = [
  {name: 'paletteShift', label: 'Shift'},
  {name: 'paletteRepeat', label: 'Repeat'},
  {name: 'paletteHue', label: 'Hue', format: {isAngle: true}},
];

const styles = StyleSheet.create({
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  gradient: {flex: 1, height: 20, borderRadius: radii.round},
});

function EditPaletteButton() {
  const navigation = useNavigation();
  const {stops} = useSelector(selectDisplayedPalette);
  return (
    <Touchable
      label="Edit palette"
      onPress={() => navigation.navigate('Palette')}
      style={styles.editButton}>
      <Gradient stops={stops} style={styles.gradient} />
      <Text variant="captionBold">Edit</Text>
    </Touchable>
  );
}

/** Chooses the project's palette, and how color indices map to it. */
export default function PaletteControls() {
  const dispatch = useDispatch();
  return (
    <SheetScrollView>
      <PaletteStrip />
      <Row>
        <EditPaletteButton />
        <PhotoPaletteButton />
        <IconButton
          isRepeatable
          label="Shuffle"
          icon={Shuffle}
          onPress={() => dispatch(shufflePalette())}
        />
      </Row>
      <FieldTabs label="Palette setting" fields={FIELDS} />
    </SheetScrollView>
  );
}
