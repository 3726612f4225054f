import Dices from 'lucide-react-native/icons/dices';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  Button,
  Header,
  IconButton,
  PreviewScreen,
  ScreenScrollView,
  SegmentedControl,
} from '../../components';
import {createSeed} from '../../math/random';
import {selectProject, updateProject} from '../../store/editor';
import {spacing} from '../../theme';
import CurrentImage from './CurrentImage';
import MutationGrid from './MutationGrid';

const ASPECT_OPTIONS = [
  {value: 'shape', label: 'Shape'},
  {value: 'bends', label: 'Bends'},
  {value: 'color', label: 'Color'},
];

const STRENGTH_OPTIONS = [
  {value: 0, label: 'Subtle'},
  {value: 0.35, label: 'Medium'},
  {value: 0.7, label: 'Bold'},
  {value: 1, label: 'Wild'},
];

const styles = StyleSheet.create({
  controls: {justifyContent: 'center', gap: spacing.sm},
});

/** Explores mutations of the open project. Only Keep edits it, as one undo step. */
export default function MutationScreen({navigation}) {
  const dispatch = useDispatch();
  const openProject = useSelector(selectProject);
  const [chosenProjects, setChosenProjects] = useState([]);
  const [seed, setSeed] = useState(createSeed);
  const [aspect, setAspect] = useState('shape');
  const [strength, setStrength] = useState(STRENGTH_OPTIONS[1].value);
  const project = chosenProjects[0] ?? openProject;
  const noChoiceReason =
    chosenProjects.length === 0 && 'Tap a variation first.';

  function chooseCandidate(candidate) {
    setChosenProjects([candidate, ...chosenProjects]);
    setSeed(createSeed());
  }

  function keepProject() {
    dispatch(updateProject(project));
    navigation.goBack();
  }

  const actions = (
    <>
      <IconButton
        isRepeatable
        label="Previous version"
        icon={Undo}
        disabledReason={noChoiceReason}
        onPress={() => setChosenProjects(chosenProjects.slice(1))}
      />
      <IconButton
        isRepeatable
        label="New variations"
        icon={Dices}
        onPress={() => setSeed(createSeed())}
      />
    </>
  );

  return (
    <PreviewScreen
      header={<Header title="Explore" actions={actions} />}
      minPreviewFraction={0.3}
      preview={<CurrentImage project={project} />}
      footer={
        <Button
          variant="primary"
          label="Keep this one"
          disabledReason={noChoiceReason}
          onPress={keepProject}
        />
      }>
      <ScreenScrollView hasFooter contentContainerStyle={styles.controls}>
        <MutationGrid
          project={project}
          seed={seed}
          aspect={aspect}
          strength={strength}
          onChoose={chooseCandidate}
        />
        <SegmentedControl
          label="Change"
          options={ASPECT_OPTIONS}
          value={aspect}
          onChange={setAspect}
        />
        <SegmentedControl
          label="Strength"
          options={STRENGTH_OPTIONS}
          value={strength}
          onChange={setStrength}
        />
      </ScreenScrollView>
    </PreviewScreen>
  );
}
