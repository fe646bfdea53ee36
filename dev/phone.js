// The main module of debug phone builds: the release app plus the local store.
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createServices } from '../src/services/createServices';
import { deviceLibraries } from '../src/services/deviceLibraries';
import { createLocalStore } from './localStore';

const services = createServices({
  ...deviceLibraries,
  billing: createLocalStore({ storage: deviceLibraries.storage }),
});

const DebugApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DebugApp);
