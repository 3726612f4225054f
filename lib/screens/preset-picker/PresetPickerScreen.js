import SquareDashed from 'lucide-react-native/icons/square-dashed';

import {Button, Header, Screen, ScreenScrollView} from '../../components';
import {useStartProject} from '../../hooks';
import {createProject} from '../../project/create-project';
import {PRESET_GROUPS} from '../../project/presets';
import PresetRow from './PresetRow';
import RandomFeedBanner from './RandomFeedBanner';

/** Starts a project from nothing or from a preset, and leads to the random projects. */
export default function PresetPickerScreen({navigation}) {
  const {startProject} = useStartProject();
  const blankButton = (
    <Button
      isCompact
      label="Blank"
      icon={SquareDashed}
      onPress={() => startProject(createProject())}
    />
  );
  return (
    <Screen isWide header={<Header title="New piece" actions={blankButton} />}>
      <ScreenScrollView>
        <RandomFeedBanner onPress={() => navigation.navigate('RandomFeed')} />
        {PRESET_GROUPS.map((group) => (
          <PresetRow key={group.title} {...group} onChoose={startProject} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
