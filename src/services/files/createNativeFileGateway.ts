import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileGateway, OutgoingFile, PickedFile } from './fileGateway';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  // The native pickers filter by MIME type, and cloud providers report none for .md or .enex.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    upload: ({ url, headers, onProgress, signal }) =>
      file.upload(url, {
        httpMethod: 'POST',
        // A background session waits for a connection without limit instead of failing.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
  };
}

// The file stays in the cache, because on Android the receiving app reads it after the sheet closes.
async function shareFile({ name, mimeType, typeIdentifier, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: typeIdentifier, dialogTitle: name });
}

async function deleteCachedFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

export function createNativeFileGateway(): FileGateway {
  return { deliveryMethod: 'shareSheet', pickFile, shareFile, deleteCachedFiles };
}
