import type { CallableContracts } from '../../src/domain/api';
import { FUNCTIONS_URL } from '../settings';

export type CallableName = keyof CallableContracts;
export type CallableRequest<Name extends CallableName> = CallableContracts[Name]['request'];
export type CallableResponse<Name extends CallableName> = CallableContracts[Name]['response'];

/** Posts JSON, and rejects with `<STATUS>: <message>` when a Google API reports an error. */
export async function postJson<Body>(url: string, body: unknown, idToken?: string): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.ok) return (await response.json()) as Body;
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`HTTP ${response.status} from ${url}: ${await response.text()}`);
  }
  const { error } = (await response.json()) as { error: { status: string; message: string } };
  throw new Error(`${error.status}: ${error.message}`);
}

/** Calls any function over the callable protocol, with no check of `data`. */
export async function postCallable<Result = unknown>(
  name: string,
  data: unknown,
  idToken?: string,
): Promise<Result> {
  const { result } = await postJson<{ result: Result }>(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    idToken,
  );
  return result;
}

export function callFunction<Name extends CallableName>(
  name: Name,
  data: CallableRequest<Name>,
  idToken?: string,
): Promise<CallableResponse<Name>> {
  return postCallable(name, data, idToken);
}
