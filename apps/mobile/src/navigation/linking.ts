import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** The same paths serve the browser's address bar and `quintet://` links. */
export function createLinking(basePath: string): LinkingOptions<StackParams> {
  return {
    prefixes: ['quintet://'],
    config: {
      path: basePath.slice(1) || undefined,
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Home: '', Credits: 'credits', Settings: 'settings' } },
        NewHuddle: 'new',
        HuddleDetail: 'huddles/:huddleId',
        LiveHuddle: 'huddles/:huddleId/live',
        Whiteboard: 'huddles/:huddleId/whiteboard',
        AttachmentViewer: 'huddles/:huddleId/files/:attachmentId',
        GetCredits: 'get-credits',
        CarAudio: 'car',
        Devices: 'settings/devices',
        DataUse: 'settings/data',
      },
    },
  };
}
