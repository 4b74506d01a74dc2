import { App } from '@quintet/mobile/src/App';
import { renderPage } from './renderPage';
import { createBrowserServices } from './services/createBrowserServices';

renderPage(<App services={createBrowserServices()} />);
