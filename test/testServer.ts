import type { DeviceKind, ErrorCode, Purchase, SignInResult } from '@quintet/contracts';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';

import { TEST_SERVER_BINARY } from './buildTestServer';
import { sendRequest, type RequestOptions } from './sendRequest';

/** The fake transcriber's text, unless a test supplies another. */
export const FIXED_TRANSCRIPT = 'I want to know whether the price is right.';

/** Each service is on unless it is false. */
export interface ServiceSwitches {
  purchases?: boolean;
  speech?: boolean;
  vision?: boolean;
}

export interface TestServerOptions extends ServiceSwitches {
  /** A web build to serve under /app/. */
  webDirectory?: string;
}

export interface Fault {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** A regular expression. Without it the fault also matches /app/ and /socket.io/. */
  path?: string;
  /** The number of affected requests. Unlimited by default. */
  count?: number;
  delayMs?: number;
  /** Answers with an error. `code` defaults to the usual one for the status. */
  status?: number;
  code?: ErrorCode;
  /** Leaves the request unanswered until the client gives up or the faults are replaced. */
  hang?: boolean;
  /** Closes the connection without a response. */
  drop?: boolean;
  /** Handles the request, then closes the connection without a response. */
  dropResponse?: boolean;
}

export interface ModelRequest {
  kind: 'turn' | 'title' | 'memory' | 'summary' | 'points';
  system: string;
  user: string;
  images: { mimeType: string; base64: string }[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server with fake services and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { url, stop } = await spawnServer(options);

  const request = <T>(method: string, path: string, requestOptions?: RequestOptions) =>
    sendRequest<T>(method, url + path, requestOptions);
  const setControl = (name: string, value: unknown) =>
    request<void>('POST', `/test/${name}`, { body: { value } });

  async function getSignInCode(email: string): Promise<string> {
    const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
    return (await request<{ code: string }>('GET', path)).code;
  }

  /** Returns the token of a new device session. */
  async function signIn(email: string, deviceKind: DeviceKind = 'phone'): Promise<string> {
    await request('POST', '/auth/code', { body: { email } });
    const body = { email, code: await getSignInCode(email), deviceKind };
    return (await request<SignInResult>('POST', '/auth/verify', { body })).token;
  }

  /** Returns the new balance. */
  async function buyCredits(token: string, packId = 'credits-30'): Promise<number> {
    const body = { paymentId: `test_${packId}_${randomUUID()}` };
    return (await request<Purchase>('POST', '/credits/confirm', { token, body })).balance;
  }

  const controls = {
    /** The server's clock runs in real time, ahead by the sum of these calls. */
    advanceClock: (milliseconds: number) => setControl('clock', milliseconds),
    /** Replaces the faults. The first one that matches a request applies. */
    setFaults: (faults: Fault[]) => setControl('faults', faults),
    /** Makes every call to the named services fail, and ends the failures of the others. */
    setFailures: (failures: { model?: boolean; transcriber?: boolean; voice?: boolean }) =>
      setControl('failures', failures),
    /** Replaces the transcriber's next texts. */
    queueTranscripts: (texts: string[]) => setControl('transcripts', texts),
    /** Sets the length of each segment's silent audio. 0 restores the default of 100 ms. */
    setAudioDuration: (milliseconds: number) => setControl('audio-duration', milliseconds),
    /** Makes the model wait before its first token, until `releaseModel`. */
    holdModel: () => setControl('model-hold', true),
    releaseModel: () => setControl('model-hold', false),
    /** A change restarts the application at the same address, which closes its sockets. */
    setServices: ({ purchases = true, speech = true, vision = true }: ServiceSwitches) =>
      setControl('services', { purchases, speech, vision }),
  };

  /** Undoes every control except the clock. Accounts and recorded requests stay. */
  async function reset(): Promise<void> {
    await controls.setFaults([]);
    await controls.setFailures({});
    await controls.queueTranscripts([]);
    await controls.setAudioDuration(0);
    await controls.releaseModel();
    await controls.setServices(options);
  }

  return {
    url,
    request,
    getSignInCode,
    signIn,
    buyCredits,
    ...controls,
    getModelRequests: () => request<ModelRequest[]>('GET', '/test/model-requests'),
    getVoiceRequests: () =>
      request<{ advisorId: string; text: string }[]>('GET', '/test/voice-requests'),
    reset,
    stop,
  };
}

async function spawnServer({ purchases, speech, vision, webDirectory = '' }: TestServerOptions) {
  const flags = [
    `-without-purchases=${purchases === false}`,
    `-without-speech=${speech === false}`,
    `-without-vision=${vision === false}`,
    `-web-directory=${webDirectory}`,
  ];
  const child = spawn(TEST_SERVER_BINARY, flags, { stdio: ['pipe', 'pipe', 'inherit'] });
  const exit = new Promise<number | null>(resolve => child.once('close', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).once('line', resolve);
    child.once('error', reject);
    void exit.then(status => reject(new Error(`test server exited with status ${status}`)));
  });

  async function stop(): Promise<void> {
    child.stdin.end();
    await exit;
  }
  return { url, stop };
}
