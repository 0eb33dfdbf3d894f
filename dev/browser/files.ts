import type { FileSharing } from 'src/services/types';

const objectUrls: string[] = [];

function createObjectUrl(text: string, mediaType: string): string {
  const url = URL.createObjectURL(new Blob([text], { type: `${mediaType};charset=utf-8` }));
  objectUrls.push(url);
  return url;
}

export const browserFiles: FileSharing = {
  async shareJson(fileName, json) {
    const href = createObjectUrl(json, 'application/json');
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  // The report opens in a tab, where the browser's Print command makes the PDF.
  async sharePdf(_fileName, html) {
    window.open(createObjectUrl(html, 'text/html'));
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),

  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
