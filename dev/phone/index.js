// First, because uuid needs the crypto global that Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { createDeviceServices } from '../../src/services/device';
import { createDevApp } from '../createDevApp';

const DevApp = createDevApp(
  createDeviceServices({ serverUrl: 'http://localhost:4000' }),
);

AppRegistry.registerComponent(name, () => DevApp);
