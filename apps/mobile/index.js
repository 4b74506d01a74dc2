// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices(process.env.QUINTET_SERVER_URL);

AppRegistry.registerComponent(app.name, () => () => createElement(App, { services }));
