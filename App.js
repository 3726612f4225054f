import {ErrorBoundary} from 'react-error-boundary';

import AppProviders from './lib/AppProviders';
import Navigator from './lib/Navigator';
import ErrorScreen from './lib/screens/error/ErrorScreen';

/**
 * The whole app, on any platform.
 * @param {{services: import('./lib/service-types').Services}} props
 */
export default function App({services}) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <Navigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
