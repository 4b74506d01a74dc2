import type {
  Clock,
  CredentialStorage,
  KeepAwake,
  KeyValueStorage,
  NotificationAction,
  NotificationContent,
  OngoingNotification,
  Permissions,
  PermissionStatus,
  SpeechAnnouncer,
} from '../../src/services';

/** Any service that consists of `subscribe`. The test calls `emit`. */
export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

export class FakeNetwork extends FakeEventSource<boolean> {
  private isOnline = true;

  override subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return super.subscribe(listener);
  }

  override emit(isOnline: boolean): void {
    this.isOnline = isOnline;
    super.emit(isOnline);
  }
}

export class FakeNotification
  extends FakeEventSource<NotificationAction>
  implements OngoingNotification
{
  /** Null while the notification is hidden. */
  content: NotificationContent | null = null;

  async show(content: NotificationContent): Promise<void> {
    this.content = content;
  }

  async hide(): Promise<void> {
    this.content = null;
  }
}

export class FakePermissions implements Permissions {
  microphoneStatus: PermissionStatus = 'granted';
  openSettingsCount = 0;

  readonly openSettings = async () => {
    this.openSettingsCount++;
  };

  async requestMicrophone(): Promise<PermissionStatus> {
    return this.microphoneStatus;
  }
}

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}

export class FakeAnnouncer implements SpeechAnnouncer {
  speechDurationMs = 100;
  readonly spokenTexts: string[] = [];
  private finish: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  speak(text: string): Promise<void> {
    this.spokenTexts.push(text);
    return new Promise(resolve => {
      const cancelTimer = this.clock.schedule(resolve, this.speechDurationMs);
      this.finish = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  stop(): void {
    this.finish?.();
  }
}

export class FakeCredentials implements CredentialStorage {
  constructor(public token: string | null) {}

  async loadToken(): Promise<string | null> {
    return this.token;
  }

  async saveToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.items.clear();
  }
}
