import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import type { AudioRecorder, RecordedChunk } from '../services';
import type { PhoneAudioSession } from './audioSession';
import { describeFile } from './files';
import { CHUNK_DIRECTORY, createPath, removePath } from './paths';

const LEVEL_INTERVAL_SECONDS = 0.035;

const SPEECH_FORMAT: AudioSet = {
  // If iOS rejects one of the values below, it uses this preset, which is also mono.
  AudioQuality: 'low',
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
  // The mode and the source of a call, which ask the system for echo cancellation.
  AVModeIOS: 'voiceChat',
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_COMMUNICATION,
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
};

type LevelListener = (levelDb: number) => void;
type FinishChunk = () => Promise<RecordedChunk>;

async function startChunk(onLevel: LevelListener): Promise<FinishChunk> {
  const path = await createPath(CHUNK_DIRECTORY, '.m4a');
  const sound = createSound();
  const discardChunk = async (error: unknown): Promise<never> => {
    await removePath(path);
    throw error;
  };

  sound.setSubscriptionDuration(LEVEL_INTERVAL_SECONDS);
  await sound.startRecorder(path, SPEECH_FORMAT, true).catch(discardChunk);
  const startedAt = Date.now();
  sound.addRecordBackListener(({ currentMetering, currentPosition }) => {
    // Android's first reading is always silence, and stands for 100 ms.
    const isWarmingUp = Platform.OS === 'android' && currentPosition < 100;
    if (currentMetering !== undefined && !isWarmingUp) onLevel(currentMetering);
  });

  return async () => {
    const durationMs = Date.now() - startedAt;
    sound.removeRecordBackListener();
    // Android rejects if the file has no frame yet.
    await sound.stopRecorder().catch(discardChunk);
    return { file: await describeFile(path, 'chunk.m4a', 'audio/mp4'), durationMs };
  };
}

export function createRecorder(audioSession: PhoneAudioSession): AudioRecorder {
  let recording: { onLevel: LevelListener; finishChunk: FinishChunk } | null = null;

  async function startRecording(onLevel: LevelListener): Promise<void> {
    recording = { onLevel, finishChunk: await startChunk(onLevel) };
  }

  async function cutChunk(): Promise<RecordedChunk> {
    if (!recording) throw new Error('cutChunk was called before start');
    const { onLevel, finishChunk } = recording;
    recording = null;
    // If the next file cannot start, another app has taken the microphone.
    const continueRecording = () =>
      startRecording(onLevel).catch(() => audioSession.reportEvent('interruptionBegan'));

    if (Platform.OS === 'android') {
      // Android gives the microphone to one recorder at a time.
      return finishChunk().finally(continueRecording);
    }
    // Overlapping loses no sample. In the background, iOS would not restart an idle microphone.
    await continueRecording();
    return finishChunk();
  }

  return {
    async start(onLevel) {
      if (recording) throw new Error('start was called while recording');
      audioSession.activate();
      await startRecording(onLevel);
    },
    cutChunk,
    async stop() {
      const finishChunk = recording?.finishChunk;
      recording = null;
      return finishChunk ? finishChunk().catch(() => null) : null;
    },
  };
}
