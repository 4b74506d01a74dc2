import type { Huddle, Turn, TurnPage } from '@quintet/contracts';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestServer } from '../../../../test/testServer';
import { createApiClient, type ApiClient } from '../../src/api/apiClient';
import { createLiveSession } from '../../src/live/createLiveSession';
import type { LivePreferences, LiveSession } from '../../src/live/liveSession';
import type { LiveState } from '../../src/live/liveState';
import { createFakeServices, ManualClock, type FakeServices } from '../fakeServices';
import type { LoopbackProxy } from '../loopbackProxy';

export const TOPIC = 'Should I raise my prices?';

const STEP_MS = 50;
const WAIT_TIMEOUT_MS = 20_000;
/** Long enough for a test to act in the middle of a segment. */
export const CLIP_DURATION_MS = 3000;

/** A live session on a manual clock, connected to the real test server through a proxy. */
export class TestDevice {
  readonly clock = new ManualClock();
  readonly services: FakeServices;
  api!: ApiClient;
  session!: LiveSession;
  uploadCount = 0;
  /** Turn it off while the server leaves requests unanswered, or the clock would never advance. */
  waitsForRequests = true;
  private requestCount = 0;

  constructor(
    private readonly server: TestServer,
    readonly proxy: LoopbackProxy,
    readonly token: string,
    readonly huddleId: string,
    public preferences: LivePreferences
  ) {
    this.services = createFakeServices({ serverUrl: proxy.url, token, clock: this.clock });
    const { player } = this.services;
    const loadClip = player.load.bind(player);
    player.clipDurationMs = CLIP_DURATION_MS;
    player.load = (source, signal) => this.trackRequest(loadClip(source, signal));
  }

  get state(): LiveState {
    return this.session.store.getState();
  }

  get userTexts(): string[] {
    return this.state.turns.filter(turn => turn.speaker === 'user').map(turn => turn.text);
  }

  get advisorTurns(): Turn[] {
    return this.state.turns.filter(turn => turn.speaker !== 'user');
  }

  get isConnected(): boolean {
    return this.state.phase.name === 'active' && this.state.phase.isConnected;
  }

  /** Starts the app: a new client id and socket, with the same storage and files. */
  async launch(): Promise<void> {
    this.api = createApiClient({
      serverUrl: this.proxy.url,
      token: this.token,
      onUnauthorized() {},
    });
    const { http, socket } = this.api;
    http.interceptors.request.use(config => {
      this.requestCount++;
      if (config.url?.endsWith('/audio')) this.uploadCount++;
      return config;
    });
    http.interceptors.response.use(
      response => (this.requestCount--, response),
      error => (this.requestCount--, Promise.reject(error))
    );
    socket.io.reconnectionDelay(10).reconnectionDelayMax(20);
    socket.connect();
    this.createSession();
    await this.waitUntil(() => socket.connected);
  }

  createSession(): void {
    const { huddleId, api, services, preferences } = this;
    this.session = createLiveSession({ huddleId, api, services, preferences });
  }

  async startHuddle(): Promise<void> {
    const body = { id: this.huddleId, clientId: this.api.clientId, topic: TOPIC };
    await this.session.start((await this.api.http.post<Huddle>('/huddles', body)).data);
  }

  async quit(): Promise<void> {
    await this.session.close();
    this.api.socket.disconnect();
  }

  setPreferences(change: Partial<LivePreferences>): void {
    this.preferences = { ...this.preferences, ...change };
    this.session.setPreferences(this.preferences);
  }

  /** Advances the clock, and lets each request finish within one step of it. */
  async advance(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await this.clock.advance(Math.min(STEP_MS, durationMs - elapsedMs));
      await this.waitUntil(() => this.requestCount === 0 || !this.isAnswering);
    }
  }

  /** Waits in real time, with the clock stopped. */
  async waitUntil(condition: () => unknown, step = () => Promise.resolve()): Promise<void> {
    const deadline = performance.now() + WAIT_TIMEOUT_MS;
    while (!(await condition())) {
      if (performance.now() > deadline) {
        throw new Error(`timeout waiting for ${condition}\nstate: ${JSON.stringify(this.state)}`);
      }
      await Promise.all([step(), sleep(1)]);
    }
  }

  advanceUntil(condition: () => unknown): Promise<void> {
    return this.waitUntil(condition, () => this.advance(STEP_MS * 4));
  }

  /** Speaks, and stays silent until the chunk is cut and its upload has finished. */
  async say(text: string, durationMs = text.split(' ').length * 300): Promise<void> {
    void this.services.recorder.speak(text, durationMs);
    await this.advance(durationMs + 300);
  }

  async sayWithButton(text: string): Promise<void> {
    this.session.pressTalk();
    await this.advance(200);
    await this.say(text);
    this.session.releaseTalk();
    await this.advance(STEP_MS);
  }

  waitUntilPlaying(): Promise<void> {
    return this.waitUntil(() => this.services.player.isPlaying);
  }

  /** Plays on until the user has the floor and nothing waits to be sent. */
  finishRound(): Promise<void> {
    return this.advanceUntil(
      () =>
        ['waiting', 'listening'].includes(this.state.activity.name) &&
        this.isConnected &&
        !this.state.draft
    );
  }

  async disconnect(): Promise<void> {
    this.proxy.setMode('refuse');
    await this.waitUntil(() => !this.api.socket.connected);
  }

  async reconnect(): Promise<void> {
    this.proxy.setMode('forward');
    await this.waitUntil(() => this.api.socket.connected);
  }

  getServerHuddle(): Promise<Huddle> {
    return this.server.request<Huddle>('GET', `/huddles/${this.huddleId}`, { token: this.token });
  }

  async listServerTurns(): Promise<Turn[]> {
    const path = `/huddles/${this.huddleId}/turns`;
    return (await this.server.request<TurnPage>('GET', path, { token: this.token })).turns;
  }

  async listServerUserTexts(): Promise<string[]> {
    const turns = await this.listServerTurns();
    return turns.filter(turn => turn.speaker === 'user').map(turn => turn.text);
  }

  private get isAnswering(): boolean {
    return this.waitsForRequests && this.proxy.getMode() !== 'hang';
  }

  private trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    this.requestCount++;
    return request.finally(() => this.requestCount--);
  }
}
