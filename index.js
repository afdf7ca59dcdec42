import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native';

// babel.config.js writes the address in while bundling.
const apiUrl = process.env.API_URL.replace(/\/$/, '');
const device = createNativeDevice(apiUrl);

const Sikka = () => <App device={device} apiUrl={apiUrl} />;

AppRegistry.registerComponent(name, () => Sikka);
