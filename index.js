import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createServices } from './src/services/createServices';
import { deviceLibraries } from './src/services/deviceLibraries';

const services = createServices(deviceLibraries);

const ReleaseApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
