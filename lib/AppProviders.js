import {useEffect, useLayoutEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {Provider as StoreProvider} from 'react-redux';

import {createAppServices} from './app-services';
import {DoubleTapGuard, NoticeHost} from './components';
import {ServicesContext, useIsAppActive} from './hooks';
import {paperTheme} from './library-themes';
import {createStore} from './store';
import {flushAutosave} from './store/autosave';
import {colors} from './theme';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});

/**
 * Provides the services, the store and the theme to `children`. When the app leaves the foreground,
 * it saves the open project and pauses the workers. When it returns, it retries a failed save.
 */
export default function AppProviders({services, children}) {
  const [appServices] = useState(() => createAppServices(services));
  const [store] = useState(() => createStore(appServices));
  const {SafeAreaProvider, workerPool} = appServices;
  const isAppActive = useIsAppActive();

  // Fast Refresh runs every effect again. A layout effect restarts the pool before the effects of
  // `children` send their requests.
  useLayoutEffect(() => {
    workerPool.start();
    return workerPool.terminate;
  }, [workerPool]);

  useEffect(() => {
    if (isAppActive) {
      workerPool.resume();
    } else {
      workerPool.pause();
    }
    store.dispatch(flushAutosave());
  }, [isAppActive, store, workerPool]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={appServices}>
          <StoreProvider store={store}>
            <DoubleTapGuard>
              <PaperProvider theme={paperTheme}>{children}</PaperProvider>
            </DoubleTapGuard>
            <NoticeHost />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
