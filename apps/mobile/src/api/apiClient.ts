import type { AxiosInstance } from 'axios';
import { v4 as createUuid } from 'uuid';
import type { RemoteFile } from '../services';
import { createHttpClient } from './httpClient';
import { createSocketClient, type SocketClient } from './socketClient';

/** The connection of one signed-in user. */
export interface ApiClient {
  /** Identifies this app launch or browser tab as a possible audio device. */
  readonly clientId: string;
  readonly http: AxiosInstance;
  readonly socket: SocketClient;
  getRemoteFile(path: string): RemoteFile;
}

interface ApiClientOptions {
  serverUrl: string;
  token: string;
  onUnauthorized: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const headers = { Authorization: `Bearer ${options.token}` };
  return {
    clientId: createUuid(),
    http: createHttpClient({ ...options, headers }),
    socket: createSocketClient(options),
    getRemoteFile: path => ({ url: options.serverUrl + path, headers }),
  };
}
