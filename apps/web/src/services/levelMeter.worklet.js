/* global AudioWorkletProcessor, registerProcessor, sampleRate */

const LEVEL_INTERVAL_SECONDS = 0.02;
const SILENCE_DB = -100;

// The audio thread sees every sample and, unlike a timer, is not throttled in a background tab.
class LevelMeter extends AudioWorkletProcessor {
  squareSum = 0;
  sampleCount = 0;

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.squareSum += sample * sample;
      this.sampleCount += 1;
    }
    if (this.sampleCount >= sampleRate * LEVEL_INTERVAL_SECONDS) {
      const levelDb = 10 * Math.log10(this.squareSum / this.sampleCount);
      this.port.postMessage(Math.max(SILENCE_DB, levelDb));
      this.squareSum = 0;
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('level-meter', LevelMeter);
