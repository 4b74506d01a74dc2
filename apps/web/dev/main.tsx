import { createDevApp } from '@quintet/mobile/dev/createDevApp';
import { renderPage } from '../src/renderPage';
import { createBrowserServices } from '../src/services/createBrowserServices';
import { createKeyValueStorage } from '../src/services/storage';

const DevApp = createDevApp(createBrowserServices(), createKeyValueStorage('quintet-test-store'));

renderPage(<DevApp />);
