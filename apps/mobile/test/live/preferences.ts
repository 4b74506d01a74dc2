import type { Settings } from '@quintet/contracts';
import type { LivePreferences } from '../../src/live/liveSession';

export interface DeviceOptions extends Partial<Settings> {
  isCarMode?: boolean;
  capabilities?: Partial<LivePreferences['capabilities']>;
}

export function createPreferences(options: DeviceOptions = {}): LivePreferences {
  const { isCarMode = false, capabilities, ...settings } = options;
  return {
    settings: { voiceSpeed: 1, openMic: false, textOnly: false, glassesLinked: false, ...settings },
    capabilities: {
      transcription: true,
      voice: true,
      vision: true,
      purchases: true,
      ...capabilities,
    },
    creditBalance: 30,
    isCarMode,
  };
}
