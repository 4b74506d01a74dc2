import { render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { App } from '../src/App';
import { createFakeServices, type FakeServicesOptions } from './fakeServices';

/** Starts one server for the tests of a file, and undoes its controls after each. */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer()));
  afterEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates a user without credits, and the services of a phone on which the user is signed in. */
export async function createSignedInPhone(server: TestServer, options: FakeServicesOptions = {}) {
  const email = createEmail();
  const token = await server.signIn(email);
  const services = createFakeServices({ serverUrl: server.url, token, ...options });
  return { email, token, services };
}

/** Rendering the same `services` again after `unmount` is a restart of the app. */
export function renderApp(services: ReturnType<typeof createFakeServices>) {
  return render(<App services={services} />);
}
