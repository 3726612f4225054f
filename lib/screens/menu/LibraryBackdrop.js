import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Gradient} from '../../components';
import {selectStoredProjects} from '../../store/library';
import {colors} from '../../theme';
import PaletteTint from './PaletteTint';

const FADE_STOPS = [
  {pos: 0, color: colors.background, opacity: 0.8},
  {pos: 0.3, color: colors.background, opacity: 0.9},
  {pos: 0.65, color: colors.background, opacity: 0.97},
  {pos: 0.95, color: colors.background, opacity: 1},
];

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', width: '100%', height: '50%'},
});

/** Tints the top of the Menu with the colors of the project that was edited last. */
export default function LibraryBackdrop() {
  const project = useSelector((state) => selectStoredProjects(state)[0]);
  if (!project) {
    return null;
  }
  return (
    <View style={styles.backdrop}>
      <PaletteTint project={project} />
      <Gradient isVertical stops={FADE_STOPS} style={StyleSheet.absoluteFill} />
    </View>
  );
}
