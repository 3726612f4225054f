import './app-environment';

import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import AppProviders from '../../lib/AppProviders';
import {startApp} from '../../lib/store/start-app';
import {createScreenServices} from '../fakes/services';
import {storeInitialState} from './library';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

function SingleScreenNavigator({component, params}) {
  const dispatch = useDispatch();
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    dispatch(startApp()).then(() => setHasStarted(true));
  }, [dispatch]);
  const routes = [{name: 'Previous'}, {name: 'Subject', params}];
  return (
    hasStarted && (
      <NavigationContainer initialState={{routes}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={component} />
        </Stack.Navigator>
      </NavigationContainer>
    )
  );
}

/**
 * Mounts one screen. Back leads to an empty screen; use `renderApp` to go anywhere else.
 * @param {React.ComponentType} component
 * @param {object} [options] `services`, the route's `params`, and the state for `storeInitialState`.
 * @returns {Promise<ReturnType<typeof createScreenServices>>}
 */
export async function renderScreen(
  component,
  {services = createScreenServices(), params, ...state} = {},
) {
  await storeInitialState(services, state);
  await render(
    <AppProviders services={services}>
      <SingleScreenNavigator component={component} params={params} />
    </AppProviders>,
  );
  return services;
}
