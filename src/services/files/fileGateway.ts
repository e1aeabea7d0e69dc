export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the fraction of the file that was sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface PickedFile {
  name: string;
  /** The size in bytes, known before the content is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /**
   * POSTs the file as the raw request body. Resolves for every HTTP status, and rejects on a
   * network failure or when `request.signal` aborts.
   */
  upload(request: UploadRequest): Promise<UploadResponse>;
}

export interface OutgoingFile {
  /** A file name with its extension and without path separators. */
  name: string;
  mimeType: string;
  /** The Uniform Type Identifier, from which iOS chooses the apps that it offers. */
  typeIdentifier: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileGateway {
  /** What `shareFile` does on this platform. */
  deliveryMethod: 'shareSheet' | 'download';
  /**
   * Opens the system picker, and resolves to `null` when the user cancels. `extensions` (such as
   * `.csv`) filter the picker only where the platform can, so the caller must check the result.
   */
  pickFile(extensions: readonly string[]): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the copies of picked and shared files that the app keeps on the device. */
  deleteCachedFiles(): Promise<void>;
}
