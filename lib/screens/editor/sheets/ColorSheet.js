import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {Gradient, Icon, Section, Text, Touchable} from '../../../components';
import {colors, radii, spacing} from '../../../theme';
import {useTargetAppearance} from '../use-target';
import BackgroundPicker from './BackgroundPicker';
import MoveField from './MoveField';
import ProjectField from './ProjectField';
import SheetScrollView from './SheetScrollView';
import TargetPicker from './TargetPicker';
import {useMoveSelection} from './use-move-selection';
import {useProjectField} from './use-project-field';

const styles = StyleSheet.create({
  paletteButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  paletteSample: {width: 44, height: 20, borderRadius: radii.round},
});

/** Sets each Move's color, and the project's brightness, gamma and background. */
export default function ColorSheet() {
  const navigation = useNavigation();
  const {moveIds, moveId} = useMoveSelection();
  const {color} = useTargetAppearance(moveId);
  const [{stops}] = useProjectField('palette');
  return (
    <>
      <TargetPicker targetIds={moveIds} selectedTargetId={moveId}>
        <Touchable
          label="Palette"
          onPress={() => navigation.navigate('Palette')}
          style={styles.paletteButton}>
          <Gradient stops={stops} style={styles.paletteSample} />
          <Text variant="captionBold">Palette</Text>
          <Icon icon={ChevronRight} color="secondary" size={16} />
        </Touchable>
      </TargetPicker>
      <SheetScrollView>
        <MoveField
          moveId={moveId}
          name="colorIndex"
          label="Color"
          hint="this Move’s spot on the palette"
          gradientStops={stops}
          thumbColor={color}
        />
        <MoveField
          moveId={moveId}
          name="colorSpeed"
          label="Color speed"
          hint="how fast it takes over"
        />
        <Section title="Whole piece">
          <ProjectField name="brightness" label="Brightness" isLogarithmic />
          <ProjectField
            name="gamma"
            label="Gamma"
            hint="lifts the faint parts"
          />
        </Section>
        <BackgroundPicker />
      </SheetScrollView>
    </>
  );
}
