import type { ViewCapture } from '@quintet/mobile/src/services';
import { fetchBlob, saveTemporaryFile } from './files';

export const viewCapture: ViewCapture = {
  async capturePng(view, name) {
    const { captureRef } = await import('react-native-view-shot');
    const url = await captureRef(view, { format: 'png', result: 'data-uri' });
    return saveTemporaryFile(await fetchBlob({ url, headers: {} }), name);
  },
};
