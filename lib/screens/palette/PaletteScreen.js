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
import {useBackButton, useUndoScope} from '../../hooks';
import {selectProject, updateProject} from '../../store/editor';
import {spacing} from '../../theme';
import PaletteLibrary from './PaletteLibrary';
import StopEditor from './StopEditor';

const styles = StyleSheet.create({
  preview: {flex: 1, marginBottom: spacing.sm},
});

/** Edits the open project's palette, or chooses another, under a live preview. */
export default function PaletteScreen() {
  const dispatch = useDispatch();
  const project = useSelector(selectProject);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const {palette} = project;
  const setPalette = (nextPalette) =>
    dispatch(updateProject({palette: nextPalette}));

  useUndoScope();
  useBackButton(() => setIsLibraryOpen(false), isLibraryOpen);

  const actions = (
    <>
      <UndoRedoButtons />
      <HeaderButton
        label={isLibraryOpen ? 'Edit' : 'Library'}
        icon={isLibraryOpen ? SlidersHorizontal : Library}
        onPress={() => setIsLibraryOpen(!isLibraryOpen)}
      />
    </>
  );

  return (
    <PreviewScreen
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
