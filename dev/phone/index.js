import { AppRegistry, NativeModules } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import { createNativeDevice } from '../../src/device/native';
import { localPush } from '../app/localPush';

// The dev server runs on the computer that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const apiUrl = `http://${hostname}:47100`;
const device = createNativeDevice(apiUrl);

const DevSikka = () => <App device={device} apiUrl={apiUrl} push={localPush} />;

AppRegistry.registerComponent(name, () => DevSikka);
