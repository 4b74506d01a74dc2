// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import app from '../app.json';
import { createNativeServices } from '../src/native/createNativeServices';
import { createDevApp } from './createDevApp';
import { getDevServerUrl } from './devServerUrl';

const serverUrl =
  process.env.QUINTET_SERVER_URL ||
  getDevServerUrl(NativeModules.SourceCode.getConstants().scriptURL, process.env.PORT);
const DevApp = createDevApp(createNativeServices(serverUrl), createAsyncStorage('test-store'));

AppRegistry.registerComponent(app.name, () => DevApp);
