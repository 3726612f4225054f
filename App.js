import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {Provider as StoreProvider} from 'react-redux';

import {createAppServices} from './lib/app-services';
import {NoticeHost, ServicesContext} from './lib/components';
import {paperTheme} from './lib/library-themes';
import {ErrorBoundary, Navigator} from './lib/screens';
import {createStore} from './lib/store';
import {colors} from './lib/theme';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});

/**
 * The whole app, on any platform.
 * @param {{services: import('./lib/service-types').Services}} props
 */
export default function App({services}) {
  const [appServices] = useState(() => createAppServices(services));
  const [store] = useState(() => createStore(appServices));
  const {SafeAreaProvider} = services;

  useEffect(() => appServices.workerPool.terminate, [appServices]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={appServices}>
          <StoreProvider store={store}>
            <PaperProvider theme={paperTheme}>
              <ErrorBoundary>
                <Navigator />
              </ErrorBoundary>
            </PaperProvider>
            <NoticeHost />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
