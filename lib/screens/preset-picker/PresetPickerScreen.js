import Dices from 'lucide-react-native/icons/dices';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {PRESET_THUMBNAILS} from '../../../assets/presets';
import {Header, Screen, Section, Tile, TileGrid} from '../../components';
import {useServices} from '../../hooks';
import {createSeed} from '../../math/random';
import {createProject} from '../../project/create-project';
import {describeProject} from '../../project/describe-project';
import {PRESETS} from '../../project/presets';
import {startEditing} from '../../store/autosave';
import {addProject} from '../../store/library';
import {showNotice} from '../../store/notice-slice';
import {spacing} from '../../theme';
import {requestGenerateRandomProject} from '../../workers/requests';
import StarterCard from './StarterCard';

const styles = StyleSheet.create({
  listHeader: {gap: spacing.screen, marginBottom: spacing.sm},
  starters: {flexDirection: 'row', gap: spacing.md},
  image: {width: '100%', height: '100%'},
});

/** Starts a new project from nothing, at random or from a preset, and opens it in the Editor. */
export default function PresetPickerScreen({navigation}) {
  const dispatch = useDispatch();
  const {workerPool} = useServices();
  const [pendingSourceId, setPendingSourceId] = useState(null);

  async function startProject(sourceId, getTemplate) {
    if (pendingSourceId) {
      return;
    }
    setPendingSourceId(sourceId);
    try {
      const project = await dispatch(addProject(await getTemplate()));
      if (project && navigation.isFocused()) {
        dispatch(startEditing(project));
        navigation.replace('Editor', {presetId: sourceId});
        return;
      }
    } catch {
      dispatch(showNotice('The piece couldn’t be created. Try again.'));
    }
    setPendingSourceId(null);
  }

  const generateRandomProject = () =>
    requestGenerateRandomProject(workerPool, {seed: createSeed()});

  return (
    <Screen isWide header={<Header title="New piece" />}>
      <TileGrid
        data={PRESETS}
        renderTile={(preset) => (
          <Tile
            title={preset.name}
            caption={describeProject(preset)}
            onPress={() => startProject(preset.id, () => preset)}>
            <Image
              source={PRESET_THUMBNAILS.get(preset.id)}
              style={styles.image}
            />
          </Tile>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <View style={styles.starters}>
              <StarterCard
                label="Blank"
                description="From scratch"
                icon={SquareDashed}
                isBusy={pendingSourceId === 'blank'}
                onPress={() => startProject('blank', createProject)}
              />
              <StarterCard
                label="Surprise me"
                description="New every time"
                icon={Dices}
                isBusy={pendingSourceId === 'random'}
                onPress={() => startProject('random', generateRandomProject)}
              />
            </View>
            <Section title="Presets" />
          </View>
        }
      />
    </Screen>
  );
}
