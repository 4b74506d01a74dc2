import type { Goal } from '@quintet/contracts';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Credits: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewHuddle: { topic?: string; goal?: Goal } | undefined;
  LiveHuddle: { huddleId: string };
  Whiteboard: { huddleId: string };
  AttachmentViewer: { huddleId: string; attachmentId: string };
  HuddleDetail: { huddleId: string };
  /** Credits on top of the screen that needs them, which keeps its state. */
  GetCredits: undefined;
  /** Without `huddleId` it opens the most recently active huddle. */
  CarAudio: { huddleId?: string } | undefined;
  Devices: undefined;
  DataUse: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParams {}
  }
}
