import { z } from 'zod';
import {
  EXPORT_TIMEOUT_SECONDS,
  type ExportFailure,
  exportFailureSchema,
  type ExportRequest,
} from '../domain/export/formats';
import { type Firebase, getAuthorizationHeaders, getFunctionUrl } from './firebase';

// The function's own timeout, and a margin for the download.
const REQUEST_TIMEOUT_MS = (EXPORT_TIMEOUT_SECONDS + 60) * 1000;

const errorBodySchema = z.object({ error: z.object({ details: exportFailureSchema }) });

export type ExportResult =
  { status: 'done'; bytes: Uint8Array<ArrayBuffer> } | { status: 'failed'; reason: ExportFailure };

/** Rejects when the server is unreachable, the request times out or `signal` aborts. */
export async function requestExport(
  firebase: Firebase,
  request: ExportRequest,
  signal: AbortSignal,
): Promise<ExportResult> {
  // React Native has no AbortSignal.any.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetch(getFunctionUrl(firebase, 'exportThread'), {
      method: 'POST',
      headers: { ...(await getAuthorizationHeaders(firebase)), 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    if (response.ok) return { status: 'done', bytes: new Uint8Array(await response.arrayBuffer()) };
    const body = errorBodySchema.safeParse(await response.json().catch(() => null));
    return { status: 'failed', reason: body.data?.error.details ?? 'failed' };
  } finally {
    clearTimeout(timer);
  }
}
