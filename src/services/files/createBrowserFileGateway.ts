import { getDocumentAsync } from 'expo-document-picker';
import type {
  FileGateway,
  OutgoingFile,
  PickedFile,
  UploadRequest,
  UploadResponse,
} from './fileGateway';

// Safari starts a download asynchronously, so its object URL must outlive the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

// XMLHttpRequest, because fetch reports no upload progress.
function uploadFile(file: File, request: UploadRequest): Promise<UploadResponse> {
  const { url, headers, onProgress, signal } = request;
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new Error(`The upload to ${url} failed.`));
    xhr.onabort = () => reject(signal?.reason);
    signal?.addEventListener('abort', () => xhr.abort(), { once: true });
    xhr.send(file);
  });
}

async function pickFile(extensions: readonly string[]): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: [...extensions], base64: false });
  const asset = result.assets?.[0];
  if (!asset?.file) return null;
  const { file } = asset;
  URL.revokeObjectURL(asset.uri);
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    upload: (request) => uploadFile(file, request),
  };
}

async function downloadFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}

export function createBrowserFileGateway(): FileGateway {
  return {
    deliveryMethod: 'download',
    pickFile,
    shareFile: downloadFile,
    // A browser keeps no copy of a picked or downloaded file for the app.
    deleteCachedFiles: () => Promise.resolve(),
  };
}
