import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './lib/native';

// Android can start a new activity in a running JavaScript runtime. The provider is called for
// each, so each gets services that report the file that launched it.
AppRegistry.registerComponent(appName, () => {
  const services = createNativeServices();
  return function Root() {
    return <App services={services} />;
  };
});
