import type { BrowserAudioSession } from './audioSession';
import levelMeterUrl from './levelMeter.worklet.js?url';

export interface Microphone {
  stream: MediaStream;
  close(): void;
}

export async function openMicrophone(
  onLevel: (levelDb: number) => void,
  audioSession: BrowserAudioSession
): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true },
  });
  for (const track of stream.getTracks()) {
    // A phone's browser mutes the track during a call.
    track.onmute = () => audioSession.reportEvent('interruptionBegan');
    track.onended = () => audioSession.reportEvent('routeLost');
  }
  const context = new AudioContext();
  const close = () => {
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };

  try {
    await context.audioWorklet.addModule(levelMeterUrl);
    const meter = new AudioWorkletNode(context, 'level-meter', { numberOfOutputs: 0 });
    meter.port.onmessage = ({ data }: MessageEvent<number>) => {
      if (stream.active) onLevel(data);
    };
    context.createMediaStreamSource(stream).connect(meter);
  } catch (error) {
    close();
    throw error;
  }
  return { stream, close };
}
