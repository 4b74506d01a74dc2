import levelMeterUrl from './levelMeter.worklet.js?url';

export interface Microphone {
  stream: MediaStream;
  close(): void;
}

export async function openMicrophone(onLevel: (levelDb: number) => void): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true },
  });
  const context = new AudioContext();
  const close = () => {
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };

  try {
    await context.audioWorklet.addModule(levelMeterUrl);
    const meter = new AudioWorkletNode(context, 'level-meter', { numberOfOutputs: 0 });
    meter.port.onmessage = ({ data }: MessageEvent<number>) => {
      // A call mutes the track, and unplugging the device ends it. Both then yield silence.
      if (stream.getTracks().every(track => track.readyState === 'live' && !track.muted)) {
        onLevel(data);
      }
    };
    context.createMediaStreamSource(stream).connect(meter);
  } catch (error) {
    close();
    throw error;
  }
  return { stream, close };
}
