import { createFakeServices } from '../../test/fakeServices';
import { createAuthStore } from './authStore';

async function createSignedInStore() {
  const services = createFakeServices({ token: 'first' });
  const auth = createAuthStore(services);
  await auth.restore();
  return { auth, services };
}

test('a save that arrives after sign-out stores nothing', async () => {
  const { auth, services } = await createSignedInStore();
  const { storage } = auth.store.getState();

  await auth.signOut('first', 'requested');
  await storage.setItem('queryCache', 'huddles');

  expect(await services.storage.getItem('queryCache')).toBeNull();
});

test('a late 401 for an earlier token does not end the current session', async () => {
  const { auth } = await createSignedInStore();
  await auth.signOut('first', 'requested');
  await auth.signIn('second');

  await auth.signOut('first', 'revoked');

  expect(auth.store.getState()).toMatchObject({ status: 'signedIn', token: 'second' });
});
