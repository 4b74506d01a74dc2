import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services';
import { adoptFile } from './files';

export const viewCapture: ViewCapture = {
  async capturePng(view, name) {
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    return adoptFile(uri, name, 'image/png');
  },
};
