import type { LiveApi } from '../../api/live';
import { runWithTimeout } from '../../common/timer';
import type { AudioClip, Services } from '../../services';
import type { Segment } from './playbackQueue';

const PREFETCH_SEGMENT_COUNT = 3;
const LOAD_TIMEOUT_MS = 8000;
/** While the voice service fails, text does not wait long for audio that is unlikely to arrive. */
const FAILING_LOAD_TIMEOUT_MS = 3000;

interface Load {
  controller: AbortController;
  result: AudioClip | 'loading' | 'failed';
}

export interface ClipLoader {
  /** Loads the first few of `segments`, and releases every other clip. */
  prefetch(segments: readonly Segment[]): void;
  /** The caller owns a returned clip. */
  takeClip(segment: Segment): AudioClip | 'loading' | 'failed';
  /** True from a segment that had to go without audio until the next successful load. */
  isFailing(): boolean;
}

interface ClipLoaderOptions {
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'player'>;
  onChange: () => void;
}

const getKey = (segment: Segment) => `${segment.turnId}:${segment.index}`;

export function createClipLoader({ liveApi, services, onChange }: ClipLoaderOptions): ClipLoader {
  const loads = new Map<string, Load>();
  let isFailing = false;

  async function loadClip(segment: Segment) {
    const load: Load = { controller: new AbortController(), result: 'loading' };
    loads.set(getKey(segment), load);
    const source = liveApi.getSegmentAudio(segment.turnId, segment.index);
    const timeoutMs = isFailing ? FAILING_LOAD_TIMEOUT_MS : LOAD_TIMEOUT_MS;
    const clip = await runWithTimeout(services.clock, timeoutMs, load.controller, signal =>
      services.player.load(source, signal)
    ).catch(() => null);
    if (loads.get(getKey(segment)) !== load) {
      clip?.release();
      return;
    }
    load.result = clip ?? 'failed';
    if (clip) isFailing = false;
    onChange();
  }

  return {
    prefetch(segments) {
      const nextSegments = segments.slice(0, PREFETCH_SEGMENT_COUNT);
      const nextKeys = nextSegments.map(getKey);
      for (const [key, { controller, result }] of loads) {
        if (nextKeys.includes(key)) continue;
        loads.delete(key);
        if (typeof result === 'object') result.release();
        else controller.abort();
      }
      for (const segment of nextSegments) {
        if (!loads.has(getKey(segment))) void loadClip(segment);
      }
    },
    takeClip(segment) {
      const result = loads.get(getKey(segment))?.result ?? 'loading';
      if (typeof result === 'object') loads.delete(getKey(segment));
      // A load also fails if the server has just discarded its turn, which then is never taken.
      if (result === 'failed') isFailing = true;
      return result;
    },
    isFailing: () => isFailing,
  };
}
