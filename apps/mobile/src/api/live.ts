import type {
  ClientEvents,
  EndRequest,
  Huddle,
  PauseRequest,
  ResumeRequest,
  Round,
  RoundCreation,
  Transcription,
  Turn,
  TurnCreation,
  TurnPage,
} from '@quintet/contracts';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

const JOIN_TIMEOUT_MS = 10_000;
const STATUS_ACCEPTED = 202;

export type LiveApi = ReturnType<typeof createLiveApi>;

/** The requests of a live huddle. They bypass the query cache, which socket events keep current. */
export function createLiveApi(api: ApiClient, id: string) {
  const { clientId, http, socket } = api;
  const path = `/huddles/${encodeURIComponent(id)}`;

  async function post<Result>(route: string, body: object): Promise<Result> {
    return (await http.post<Result>(`${path}/${route}`, body)).data;
  }

  return {
    getHuddle: async () => (await http.get<Huddle>(path)).data,
    pauseHuddle: (request: PauseRequest) => post<Huddle>('pause', request),
    endHuddle: (request: EndRequest) => post<Huddle>('end', request),
    resumeHuddle: (request: Omit<ResumeRequest, 'clientId'>) =>
      post<Huddle>('resume', { ...request, clientId }),
    createTurn: (turn: TurnCreation) => post<Turn>('turns', turn),
    createRound: (round: RoundCreation) => post<Round>('rounds', round),

    /** Newest first. */
    async listTurns(cursor?: string) {
      const params = { order: 'desc', cursor };
      return (await http.get<TurnPage>(`${path}/turns`, { params })).data;
    },

    /** Resolves to null while the server retries the transcription. */
    async transcribeChunk(form: FormData, signal: AbortSignal) {
      const response = await http.post<Transcription>(`${path}/audio`, form, {
        signal,
        // React Native adds the boundary. Without this, axios labels the body as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
      });
      return response.status === STATUS_ACCEPTED ? null : response.data.text;
    },

    getSegmentAudio: (turnId: string, segmentIndex: number) =>
      api.getRemoteFile(`${path}/turns/${turnId}/audio?segment=${segmentIndex}`),

    joinHuddle: (epoch: number) =>
      new Promise<void>((resolve, reject) => {
        socket
          .timeout(JOIN_TIMEOUT_MS)
          .emit('joinHuddle', { huddleId: id, epoch }, (error, ack) => {
            if (error) reject(new ApiError('network', error.message));
            else if (ack.error) reject(new ApiError(ack.error.code, ack.error.message));
            else resolve();
          });
      }),

    /** A lost report is harmless, because positions are cumulative and repeated after a join. */
    sendPlaybackEvent(
      name: 'reportPlayback' | 'interruptTurn',
      event: Omit<ClientEvents['reportPlayback'], 'huddleId'>
    ) {
      socket.emit(name, { ...event, huddleId: id }, () => undefined);
    },
  };
}
