import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/services/services';

function saveAsDownload(name: string, url: string): void {
  Object.assign(document.createElement('a'), { download: name, href: url }).click();
}

/** Saves as a download what the phone would hand to the share sheet. */
export const browserSharingService: SharingService = {
  async shareTextFile({ name, mimeType, text }) {
    saveAsDownload(name, URL.createObjectURL(new Blob([text], { type: mimeType })));
  },
  async shareViewImage(view, size) {
    // html2canvas finds a font's baseline with an inline image, which Tailwind makes a block.
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = 'img { display: inline }';
    const dataUri = await captureRef(view, { ...size, result: 'data-uri' });
    style.remove();
    saveAsDownload('Hitherto.png', dataUri);
  },
};
