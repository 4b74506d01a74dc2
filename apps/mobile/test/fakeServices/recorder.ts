import type { AudioRecorder, Clock, RecordedChunk } from '../../src/services';
import type { FakeFileStorage } from './files';

const SPEECH_DURATION_MS_PER_WORD = 300;
/** One syllable: speech rises and falls, unlike background noise. */
const SPEECH_LEVELS_DB = [-18, -22, -40, -20];
const SAMPLE_RATE_HZ = 3000;
const WAV_HEADER_BYTES = 44;

/** Silent 8-bit WAV at the bit rate of a phone's chunk. The fake transcriber reads the suffix. */
function encodeWav(durationMs: number, transcript: string): Uint8Array {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount, 0x80);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 28);
  wav.writeUInt16LE(1, 32);
  wav.writeUInt16LE(8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  return Buffer.concat([wav, Buffer.from(`transcript:${transcript}`)]);
}

/** A microphone in a quiet room. Each chunk transcribes to the words that `speak` put in it. */
export class FakeRecorder implements AudioRecorder {
  backgroundLevelDb = -60;
  levelIntervalMs = 50;
  /** The next `start` rejects with this error. */
  startError: Error | null = null;
  private cancelLevelTimer: (() => void) | null = null;
  private chunkStartedAt = 0;
  private chunkWords: string[] = [];
  private speechEndsAt = 0;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeFileStorage
  ) {}

  get isRecording(): boolean {
    return this.cancelLevelTimer !== null;
  }

  /** Resolves when the speech ends on the clock. Empty `text` is a noise without words. */
  speak(text: string, durationMs?: number): Promise<void> {
    const words = text.split(' ');
    const totalMs = durationMs ?? words.length * SPEECH_DURATION_MS_PER_WORD;
    this.speechEndsAt = this.clock.now() + totalMs;
    words.forEach((word, index) => {
      const wordMiddleMs = ((index + 0.5) * totalMs) / words.length;
      this.clock.schedule(() => this.isRecording && this.chunkWords.push(word), wordMiddleMs);
    });
    return new Promise(resolve => this.clock.schedule(resolve, totalMs));
  }

  async start(onLevel: (levelDb: number) => void): Promise<void> {
    const { startError } = this;
    this.startError = null;
    if (startError) throw startError;
    if (this.isRecording) throw new Error('start was called while the recorder is running');
    this.chunkStartedAt = this.clock.now();
    this.scheduleLevel(onLevel, 0);
  }

  async cutChunk(): Promise<RecordedChunk> {
    if (!this.isRecording) throw new Error('cutChunk was called while the recorder is stopped');
    const durationMs = this.clock.now() - this.chunkStartedAt;
    const wav = encodeWav(durationMs, this.chunkWords.splice(0).join(' '));
    this.chunkStartedAt = this.clock.now();
    return { file: this.files.createFile('chunk.wav', 'audio/wav', wav), durationMs };
  }

  async stop(): Promise<RecordedChunk | null> {
    if (!this.isRecording) return null;
    const chunk = this.cutChunk();
    this.cancelLevelTimer?.();
    this.cancelLevelTimer = null;
    return chunk;
  }

  private scheduleLevel(onLevel: (levelDb: number) => void, levelIndex: number) {
    this.cancelLevelTimer = this.clock.schedule(() => {
      this.scheduleLevel(onLevel, levelIndex + 1);
      const speechLevelDb = SPEECH_LEVELS_DB[levelIndex % SPEECH_LEVELS_DB.length]!;
      // A level covers the whole interval before it.
      const isSpeaking = this.clock.now() - this.levelIntervalMs < this.speechEndsAt;
      onLevel(Math.max(this.backgroundLevelDb, isSpeaking ? speechLevelDb : -Infinity));
    }, this.levelIntervalMs);
  }
}
