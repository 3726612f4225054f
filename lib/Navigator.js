import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';

import {useIncomingFiles} from './hooks';
import {navigationTheme} from './library-themes';
import AnimateScreen from './screens/animate/AnimateScreen';
import EditorScreen from './screens/editor/EditorScreen';
import ImportScreen from './screens/import/ImportScreen';
import MenuScreen from './screens/menu/MenuScreen';
import MutationScreen from './screens/mutation/MutationScreen';
import PaletteScreen from './screens/palette/PaletteScreen';
import PresetPickerScreen from './screens/preset-picker/PresetPickerScreen';
import RandomFeedScreen from './screens/random-feed/RandomFeedScreen';
import RenderScreen from './screens/render/RenderScreen';
import ResultScreen from './screens/result/ResultScreen';
import LicensesScreen from './screens/settings/LicensesScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import TraceOverlay from './screens/trace/TraceOverlay';
import {startApp} from './store/start-app';

const Stack = createNativeStackNavigator();

const RESTORED_EDITOR_STATE = {routes: [{name: 'Menu'}, {name: 'Editor'}]};

/** The iOS back swipe would take over a drag that starts near the left edge. */
const NO_BACK_SWIPE = {gestureEnabled: false};

/** Navigates from outside the screens. */
export const navigationRef = createNavigationContainerRef();

/** Loads the stored state, then shows the Menu, or the Editor if the app last ended in it. */
export default function Navigator() {
  const dispatch = useDispatch();
  const isMotionReduced = useReducedMotion();
  const [startup, setStartup] = useState(null);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useIncomingFiles(isNavigationReady ? navigationRef : null);

  useEffect(() => {
    dispatch(startApp()).then(setStartup);
  }, [dispatch]);

  if (!startup) {
    return null;
  }
  const getAnimation = (animation) => (isMotionReduced ? 'none' : animation);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      initialState={
        startup.hasRestoredProject ? RESTORED_EDITOR_STATE : undefined
      }
      onReady={() => setIsNavigationReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: getAnimation('default'),
        }}>
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="PresetPicker" component={PresetPickerScreen} />
        <Stack.Screen
          name="RandomFeed"
          component={RandomFeedScreen}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen
          name="Palette"
          component={PaletteScreen}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen name="Mutation" component={MutationScreen} />
        <Stack.Screen
          name="Trace"
          component={TraceOverlay}
          options={{animation: getAnimation('fade')}}
        />
        <Stack.Screen name="Render" component={RenderScreen} />
        <Stack.Screen name="Animate" component={AnimateScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
