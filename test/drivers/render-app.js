import './app-environment';

import {render} from '@testing-library/react-native';

import App from '../../App';
import {createScreenServices} from '../fakes/services';
import {storeInitialState} from './library';

/**
 * Starts the whole app, for a flow across screens. With `openProject` it starts in the Editor, as it
 * does after a crash.
 * @param {object} [options] `services`, and the state for `storeInitialState`.
 * @returns {Promise<ReturnType<typeof createScreenServices>>}
 */
export async function renderApp({
  services = createScreenServices(),
  ...state
} = {}) {
  await storeInitialState(services, state);
  await render(<App services={services} />);
  return services;
}
