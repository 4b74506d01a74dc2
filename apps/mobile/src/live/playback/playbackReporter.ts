import type { PlaybackPosition } from '@quintet/contracts';
import type { LiveApi } from '../../api/live';

export interface PlaybackReport {
  type: 'started' | 'finished' | 'interrupted';
  position: PlaybackPosition;
}

export interface PlaybackReporter {
  report(report: PlaybackReport): void;
  /** `epoch` is null while the socket has not joined. After a join the last report is repeated. */
  setEpoch(epoch: number | null): void;
  getLastPosition(): PlaybackPosition | undefined;
}

/** Tells the server how much the user has heard. */
export function createPlaybackReporter(liveApi: LiveApi): PlaybackReporter {
  let joinedEpoch: number | null = null;
  let lastReport: PlaybackReport | undefined;
  let lastReportEpoch: number | null = null;

  function sendLastReport() {
    if (!lastReport || joinedEpoch === null) return;
    liveApi.sendPlaybackEvent(
      lastReport.type === 'interrupted' ? 'interruptTurn' : 'reportPlayback',
      {
        epoch: joinedEpoch,
        playbackPosition: lastReport.position,
        isFinished: lastReport.type !== 'started',
      }
    );
  }

  return {
    report(report) {
      lastReport = report;
      lastReportEpoch = joinedEpoch ?? lastReportEpoch;
      sendLastReport();
    },
    setEpoch(epoch) {
      if (epoch === joinedEpoch) return;
      joinedEpoch = epoch;
      if (epoch === lastReportEpoch) sendLastReport();
    },
    getLastPosition: () => lastReport?.position,
  };
}
