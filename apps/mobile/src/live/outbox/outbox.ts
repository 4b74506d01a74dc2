import { v4 as createUuid } from 'uuid';
import { runExclusive } from '../../common/runExclusive';
import type { KeyValueStorage, Services } from '../../services';
import {
  createEmptyOutbox,
  isOutboxEmpty,
  listUntranscribedChunks,
  type OutboxState,
} from './outboxState';

interface OutboxRecord {
  /** Browser tabs share storage. The last client to claim the record owns it. */
  clientId: string;
  epoch: number | null;
  state: OutboxState;
}

export interface Outbox {
  getState(): OutboxState;
  /** Applies `transition`, saves the result, and removes the files that it no longer needs. */
  apply(transition: (state: OutboxState) => OutboxState): void;
  /** Takes over the stored outbox. */
  claim(): Promise<void>;
  /** Forgets the outbox if another tab has claimed it. */
  releaseIfClaimed(): Promise<void>;
  /** The epoch in which the content was meant to be sent. Null if any epoch will do. */
  getEpoch(): number | null;
  setEpoch(epoch: number | null): void;
  clear(): void;
  waitUntilSaved(): Promise<void>;
}

interface OutboxOptions {
  huddleId: string;
  clientId: string;
  services: Pick<Services, 'files' | 'storage'>;
  onChange: () => void;
}

const listFiles = (state: OutboxState) => listUntranscribedChunks(state).map(chunk => chunk.file);

const getStorageKey = (huddleId: string) => `outbox.${huddleId}`;

async function readRecord(storage: KeyValueStorage, key: string): Promise<OutboxRecord | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as OutboxRecord | null;
}

/** Removes the stored outbox of `huddleId` with its recordings. */
export function removeOutbox(
  { files, storage }: OutboxOptions['services'],
  huddleId: string
): Promise<void> {
  return runExclusive(storage, async () => {
    const key = getStorageKey(huddleId);
    const record = await readRecord(storage, key);
    if (!record) return;
    await storage.removeItem(key);
    await Promise.all(listFiles(record.state).map(file => files.remove(file)));
  });
}

/** Keeps one huddle's outbox in memory, and a copy in storage that survives a restart. */
export function createOutbox({ huddleId, clientId, services, onChange }: OutboxOptions): Outbox {
  const { files, storage } = services;
  const key = getStorageKey(huddleId);
  let state = createEmptyOutbox(createUuid());
  let epoch: number | null = null;
  let isStored = false;

  // If storage fails, the outbox still works from memory.
  function runStorageTask(task: () => Promise<void>): Promise<void> {
    return runExclusive(storage, task).catch(() => undefined);
  }

  async function save() {
    isStored = false;
    if (isOutboxEmpty(state)) return storage.removeItem(key);
    await storage.setItem(key, JSON.stringify({ clientId, epoch, state } satisfies OutboxRecord));
    isStored = true;
  }

  /** Resolves to the record if it is another client's, and forgets what that client took over. */
  async function readForeignRecord(): Promise<OutboxRecord | null> {
    const record = await readRecord(storage, key);
    if (isStored && record?.clientId === clientId) return null;
    if (isStored) state = createEmptyOutbox(createUuid());
    isStored = false;
    return record;
  }

  function apply(transition: (state: OutboxState) => OutboxState) {
    const previousState = state;
    state = transition(state);
    if (state === previousState) return;
    const keptUris = listFiles(state).map(file => file.uri);
    const unusedFiles = listFiles(previousState).filter(file => !keptUris.includes(file.uri));
    if (!isOutboxEmpty(state) || !isOutboxEmpty(previousState)) {
      void runStorageTask(save).then(() => unusedFiles.forEach(file => void files.remove(file)));
    }
    onChange();
  }

  return {
    getState: () => state,
    apply,
    clear() {
      if (!isOutboxEmpty(state)) apply(() => createEmptyOutbox(createUuid()));
    },
    async claim() {
      await runStorageTask(async () => {
        const record = await readForeignRecord();
        if (!record) return;
        ({ state, epoch } = record);
        await save();
      });
      onChange();
    },
    async releaseIfClaimed() {
      await runStorageTask(async () => void (await readForeignRecord()));
      onChange();
    },
    getEpoch: () => epoch,
    setEpoch(newEpoch) {
      epoch = newEpoch;
      if (!isOutboxEmpty(state)) void runStorageTask(save);
    },
    waitUntilSaved: () => runStorageTask(() => Promise.resolve()),
  };
}
