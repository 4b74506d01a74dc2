import { request } from 'node:http';

export interface RequestOptions {
  body?: unknown;
  token?: string;
}

/**
 * Sends JSON and returns the parsed response. Rejects on a status of 400 or above.
 * Uses node:http, because the React Native preset replaces fetch.
 */
export function sendRequest<T>(
  method: string,
  url: string,
  options: RequestOptions = {}
): Promise<T> {
  const headers = {
    'Content-Type': 'application/json',
    ...(options.token ? { Authorization: `Bearer ${options.token}` } : {}),
  };
  return new Promise((resolve, reject) => {
    const outgoing = request(url, { method, headers, agent: false }, response => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk: Buffer) => chunks.push(chunk));
      response.on('error', reject);
      response.on('end', () => {
        const content = Buffer.concat(chunks).toString();
        if ((response.statusCode ?? 500) >= 400) {
          reject(new Error(`${method} ${url} returned ${response.statusCode}: ${content}`));
        } else {
          resolve((content ? JSON.parse(content) : undefined) as T);
        }
      });
    });
    outgoing.on('error', reject);
    outgoing.end(options.body === undefined ? undefined : JSON.stringify(options.body));
  });
}
