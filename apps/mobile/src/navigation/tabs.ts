import type { IconName } from '@quintet/design';
import type { StackParams, TabParams } from './routes';

export type TabName = keyof TabParams;

export const TAB_NAMES: readonly TabName[] = ['Home', 'Credits', 'Settings'];

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'forum-outline',
  Credits: 'timer-sand',
  Settings: 'cog-outline',
};

const OWNING_TABS: Record<string, TabName> = {
  Credits: 'Credits',
  GetCredits: 'Credits',
  Settings: 'Settings',
  Devices: 'Settings',
  DataUse: 'Settings',
} satisfies Partial<Record<keyof StackParams | TabName, TabName>>;

/** Returns the tab that a screen belongs to. */
export function getOwningTab(routeName = 'Home'): TabName {
  return OWNING_TABS[routeName] ?? 'Home';
}
