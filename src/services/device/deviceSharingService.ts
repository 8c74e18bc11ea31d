import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../services';
import { allocateTemporaryFile } from './temporaryFiles';

// Shared files outlive `shareAsync`, because an Android app can read its file after that resolves.
export const deviceSharingService: SharingService = {
  async shareTextFile({ name, mimeType, text }) {
    const file = allocateTemporaryFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareViewImage(view, { width, height }) {
    // view-shot takes its size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / scale,
      height: height / scale,
    });
    const file = allocateTemporaryFile('Hitherto.png');
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
