import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {autosaveReducer, startAutosave} from './autosave';
import {historyReducer, selectionReducer} from './editor';
import {libraryReducer, setListing, upsertProjects} from './library';
import {noticeReducer} from './notice-slice';
import {palettesReducer} from './palettes';
import {renderJobReducer} from './render-job';
import {settingsReducer} from './settings';

/**
 * @param {import('../app-services').AppServices} services The extra argument of thunks and listeners.
 * @returns {import('@reduxjs/toolkit').Store}
 */
export function createStore(services) {
  const listeners = createListenerMiddleware({extra: services});
  startAutosave(listeners.startListening);
  return configureStore({
    reducer: {
      autosave: autosaveReducer,
      history: historyReducer,
      library: libraryReducer,
      notice: noticeReducer,
      palettes: palettesReducer,
      renderJob: renderJobReducer,
      selection: selectionReducer,
      settings: settingsReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks would walk the library and 100 snapshots at each touch event.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          // These carry any number of projects, each of which the schema has validated.
          ignoredActions: [setListing.type, upsertProjects.type],
        },
      }).prepend(listeners.middleware),
  });
}
