import type { EndRequest, Huddle, PauseRequest } from '@quintet/contracts';
import type { ApiClient } from '../../api/apiClient';
import { getFailureCode, isTransientError } from '../../api/apiError';
import { createLiveApi } from '../../api/live';
import { runExclusive } from '../../common/runExclusive';
import type { KeyValueStorage } from '../../services';

const STORAGE_KEY = 'pendingStops';

/** It names its epoch, so it changes nothing if it arrives after the next resume. */
export type Stop = { id: string; huddleId: string } & (
  { action: 'pause'; request: PauseRequest } | { action: 'end'; request: EndRequest }
);

export function isRetryableError(error: unknown): boolean {
  return isTransientError(error) || getFailureCode(error) === 'rate_limited';
}

async function listStops(storage: KeyValueStorage): Promise<Stop[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as Stop[];
}

/** A storage failure must not keep the request itself from being sent. */
function updateStops(storage: KeyValueStorage, update: (stops: Stop[]) => Stop[]): Promise<void> {
  return runExclusive(storage, async () => {
    const stops = update(await listStops(storage));
    if (stops.length === 0) await storage.removeItem(STORAGE_KEY);
    else await storage.setItem(STORAGE_KEY, JSON.stringify(stops));
  }).catch(() => undefined);
}

/** Keeps `stop` in storage until the server has accepted or refused it. */
export async function sendStop(
  api: ApiClient,
  storage: KeyValueStorage,
  stop: Stop
): Promise<Huddle> {
  const liveApi = createLiveApi(api, stop.huddleId);
  const excludeStop = (stops: Stop[]) => stops.filter(({ id }) => id !== stop.id);
  void updateStops(storage, stops => [...excludeStop(stops), stop]);
  try {
    const huddle = await (stop.action === 'end'
      ? liveApi.endHuddle(stop.request)
      : liveApi.pauseHuddle(stop.request));
    await updateStops(storage, excludeStop);
    return huddle;
  } catch (error) {
    if (!isRetryableError(error)) await updateStops(storage, excludeStop);
    throw error;
  }
}

/** Rejects if a stop remains pending. Without `huddleId` it sends the stops of every huddle. */
export async function sendPendingStops(
  api: ApiClient,
  storage: KeyValueStorage,
  huddleId?: string
) {
  const stops = await runExclusive(storage, () => listStops(storage)).catch(() => []);
  for (const stop of stops.filter(stop => !huddleId || stop.huddleId === huddleId)) {
    await sendStop(api, storage, stop).catch((error: unknown) => {
      if (isRetryableError(error)) throw error;
    });
  }
}

/** Sends each pause or End made offline whenever the socket connects, also after a restart. */
export function watchPendingStops(api: ApiClient, storage: KeyValueStorage): () => void {
  const handleConnect = () => void sendPendingStops(api, storage).catch(() => undefined);
  api.socket.on('connect', handleConnect);
  if (api.socket.connected) handleConnect();
  return () => {
    api.socket.off('connect', handleConnect);
  };
}
