// First, because uuid needs the crypto global that Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import App from './App';
import { name, settings } from './app.json';
import { createDeviceServices } from './src/services/device';
import { readSettings } from './src/services/device/settings';

const services = createDeviceServices(readSettings(settings, Platform.OS));
const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
