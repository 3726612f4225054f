import AnimateScreen from '../../lib/screens/animate/AnimateScreen';
import {buildClipProject} from '../builders/clip';
import {createScreenServices} from '../fakes/services';
import {renderScreen} from './render-screen';

export const openAnimateScreen = (
  openProject = buildClipProject(),
  services = createScreenServices(),
) => renderScreen(AnimateScreen, {openProject, services});
