import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getPaperSize, PAGE_MARGIN_POINTS } from 'src/report/pageLayout';
import { systemClock } from 'src/services/systemClock';
import type { FileSharing, PickedFile } from 'src/services/types';

const SHARED_DIRECTORY_NAME = 'SharedFiles';
const PICKED_DIRECTORY_NAME = 'PickedFiles';
/** expo-print chooses this name on both platforms. A failed print can leave a file there. */
const PRINT_DIRECTORY_NAME = 'Print';

function createCacheDirectory(...pathSegments: string[]): Directory {
  const directory = new Directory(Paths.cache, ...pathSegments);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/**
 * On Android, shareAsync can resolve before the receiving app has read the file. Each share has a
 * directory of its own, so a later share with the same fileName does not replace that file.
 */
function prepareSharedFile(fileName: string): File {
  return new File(createCacheDirectory(SHARED_DIRECTORY_NAME, randomUUID()), fileName);
}

async function shareJson(fileName: string, json: string): Promise<void> {
  const file = prepareSharedFile(fileName);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

async function printPdf(html: string): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    ...getPaperSize(systemClock.getLocale()),
    // iOS only. Android takes its margins from the @page rule in html.
    margins: {
      top: PAGE_MARGIN_POINTS,
      right: PAGE_MARGIN_POINTS,
      bottom: PAGE_MARGIN_POINTS,
      left: PAGE_MARGIN_POINTS,
    },
    // Android only. Without it, WebView applies the system font scale to the page.
    textZoom: 100,
  });
  return new File(uri);
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const printedFile = await printPdf(html);
  const sharedFile = prepareSharedFile(fileName);
  await printedFile.move(sharedFile);
  await shareAsync(sharedFile.uri, { mimeType: 'application/pdf' });
}

/** File.pickFileAsync is not used, because it reports every failure as a cancellation. */
async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  // Android returns the user's own document. iOS returns a copy in tmp, which Paths does not
  // expose, so the copy is moved to where deleteTemporaryFiles finds it.
  if (Platform.OS === 'ios') {
    await file.move(new File(createCacheDirectory(PICKED_DIRECTORY_NAME), 'latest'), {
      overwrite: true,
    });
  }
  return {
    sizeBytes: asset.size ?? file.size,
    // On iOS, file.text() guesses the encoding and rejects a binary file such as a photo.
    readText: async () => new TextDecoder().decode(await file.bytes()),
  };
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const nativeFiles: FileSharing = { shareJson, sharePdf, pickFile, deleteTemporaryFiles };
