import type { Attachment, AttachmentList, Huddle, HuddlePage } from '@quintet/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestServer } from '../../../test/testServer';
import { createSignedInPhone, renderApp } from './renderApp';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function listHuddles(server: TestServer, token: string): Promise<Huddle[]> {
  return (await server.request<HuddlePage>('GET', '/huddles', { token })).huddles;
}

/** Lists the attachments of the user's latest huddle. */
export async function listAttachments(server: TestServer, token: string): Promise<Attachment[]> {
  const [huddle] = await listHuddles(server, token);
  const path = `/huddles/${huddle?.id}/attachments`;
  return (await server.request<AttachmentList>('GET', path, { token })).attachments;
}

export async function enterTopic() {
  await screen.findByText('No huddles yet. Bring a topic.');
  await pressButton('New Huddle');
  fireEvent.changeText(await screen.findByLabelText('Topic'), 'Should I raise my prices?');
}

/** Starts the user's first huddle from Home. */
export async function startHuddle() {
  await enterTopic();
  await pressButton('Start');
  await findButton('Pause');
}

/** Renders the app for a new user with credits, and starts a huddle. */
export async function openLiveHuddle(server: TestServer) {
  const { services, token } = await createSignedInPhone(server);
  await server.buyCredits(token);
  renderApp(services);
  await startHuddle();
  return { services, token, listAttachments: () => listAttachments(server, token) };
}
