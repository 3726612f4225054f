import {Header, Screen, ScreenScrollView} from '../../components';
import AboutSection from './AboutSection';
import EditorSection from './EditorSection';
import LibrarySection from './LibrarySection';

/** The Editor's preferences, the export of the library, and facts about the app. */
export default function SettingsScreen() {
  return (
    <Screen header={<Header title="Settings" />}>
      <ScreenScrollView>
        <EditorSection />
        <LibrarySection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
