import { useAnnouncement } from '@quintet/design';
import { useIsFocused } from '@react-navigation/native';

/** Announces `text` only while this screen is in front, since a huddle runs behind others too. */
export function useScreenAnnouncement(text: string | null) {
  useAnnouncement(useIsFocused() ? text : null);
}
