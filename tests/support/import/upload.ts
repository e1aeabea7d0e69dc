import type { Account } from '../../../dev/client';
import { FUNCTIONS_URL } from '../../../dev/settings';
import { createId } from '../../../src/domain/ids';
import type { TextEncoding } from '../../../src/domain/import/encodings';
import type { ImportJob } from '../../../src/domain/import/importJob';

export function postFile(
  idToken: string,
  fileName: string,
  content: string | Uint8Array,
  requestId = createId(),
  encoding?: TextEncoding,
) {
  const query = new URLSearchParams({ requestId, fileName, ...(encoding && { encoding }) });
  return fetch(`${FUNCTIONS_URL}/importFile?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
    body: Buffer.from(content),
  });
}

export async function uploadFile(
  account: Account,
  fileName: string,
  content: string | Uint8Array,
  requestId?: string,
  encoding?: TextEncoding,
) {
  const response = await postFile(account.idToken, fileName, content, requestId, encoding);
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  return (await response.json()) as ImportJob;
}
