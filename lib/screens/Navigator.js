import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';

import {useIsAppActive} from '../components';
import {navigationTheme} from '../library-themes';
import {flushAutosave} from '../store/autosave';
import {startApp} from '../store/start-app';
import {AnimateScreen} from './animate';
import {EditorScreen} from './editor';
import GuardedScreen from './GuardedScreen';
import {ImportScreen, useIncomingFiles} from './import';
import {MenuScreen} from './menu';
import {MutationScreen} from './mutation';
import {PaletteScreen} from './palette';
import {PresetPickerScreen} from './preset-picker';
import {RenderScreen} from './render';
import {ResultScreen} from './result';
import {LicensesScreen, SettingsScreen} from './settings';
import {TraceOverlay} from './trace';

const Stack = createNativeStackNavigator();

const RESTORED_EDITOR_STATE = {routes: [{name: 'Menu'}, {name: 'Editor'}]};

/** The iOS back swipe would take over a drag that starts near the left edge. */
const NO_BACK_SWIPE = {gestureEnabled: false};

const renderScreenLayout = ({children}) => (
  <GuardedScreen>{children}</GuardedScreen>
);

/** Loads the stored state, then shows the Menu, or the Editor if the app last ended in it. */
export default function Navigator() {
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const isAppActive = useIsAppActive();
  const isMotionReduced = useReducedMotion();
  const [startup, setStartup] = useState(null);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useIncomingFiles(isNavigationReady ? navigationRef : null);

  useEffect(() => {
    dispatch(startApp()).then(setStartup);
  }, [dispatch]);

  useEffect(() => {
    if (!isAppActive) {
      dispatch(flushAutosave());
    }
  }, [dispatch, isAppActive]);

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
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: getAnimation('default'),
        }}>
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="PresetPicker" component={PresetPickerScreen} />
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
