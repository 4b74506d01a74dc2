import type { Attachment, AttachmentList, HuddlePage } from '@quintet/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestServer } from '../../../test/testServer';
import { createSignedInPhone, renderApp } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Renders the app and starts a huddle from Home. */
export async function openLiveHuddle(server: TestServer) {
  const { services, token } = await createSignedInPhone(server);
  await server.buyCredits(token);
  renderApp(services);
  await screen.findByText('No huddles yet. Bring a topic.');
  await pressButton('New Huddle');
  fireEvent.changeText(await screen.findByLabelText('Topic'), 'Is the price right?');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });

  async function listAttachments(): Promise<Attachment[]> {
    const { huddles } = await server.request<HuddlePage>('GET', '/huddles', { token });
    const path = `/huddles/${huddles[0]?.id}/attachments`;
    return (await server.request<AttachmentList>('GET', path, { token })).attachments;
  }
  return { services, listAttachments };
}
