import Library from 'lucide-react-native/icons/library';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  cardStyles,
  Header,
  HeaderButton,
  LiveFlame,
  PreviewScreen,
  UndoRedoButtons,
} from '../../components';
import {
  useBackButton,
  useIsNarrowWindow,
  useIsTablet,
  useUndoScope,
} from '../../hooks';
import {getPaletteFields} from '../../project/palette-edits';
import {selectProject, updateProject} from '../../store/editor';
import {selectDisplayedPalette} from '../../store/project-palette';
import PaletteLibrary from './PaletteLibrary';
import StopEditor from './StopEditor';

/** Constant, so that the bar does not move under the pointer when the controls change. */
const PREVIEW_FRACTIONS = {phone: 0.34, tablet: 0.5};

const styles = StyleSheet.create({
  preview: {flex: 1},
});

/** Edits the open project's palette, or chooses another, under a live preview. */
export default function PaletteScreen() {
  const dispatch = useDispatch();
  const project = useSelector(selectProject);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const palette = useSelector(selectDisplayedPalette);
  const previewFraction = PREVIEW_FRACTIONS[useIsTablet() ? 'tablet' : 'phone'];
  const isNarrowWindow = useIsNarrowWindow();
  const setPalette = (nextPalette) =>
    dispatch(updateProject(getPaletteFields(nextPalette)));

  useUndoScope();
  useBackButton(() => setIsLibraryOpen(false), isLibraryOpen);

  // Beside Undo and Redo, the header has room for the label or the icon, but not both.
  const toggleIcon = isLibraryOpen ? SlidersHorizontal : Library;
  const actions = (
    <>
      <UndoRedoButtons />
      <HeaderButton
        label={isLibraryOpen ? 'Edit' : 'Library'}
        icon={isNarrowWindow ? toggleIcon : undefined}
        onPress={() => setIsLibraryOpen(!isLibraryOpen)}
      />
    </>
  );

  return (
    <PreviewScreen
      previewFraction={previewFraction}
      header={<Header title="Palette" actions={actions} />}
      preview={
        <LiveFlame
          project={project}
          style={[cardStyles.image, styles.preview]}
        />
      }>
      {isLibraryOpen ? (
        <PaletteLibrary palette={palette} onChange={setPalette} />
      ) : (
        <StopEditor
          stops={palette.stops}
          onChange={(stops) => setPalette({...palette, stops})}
        />
      )}
    </PreviewScreen>
  );
}
