import type { Response } from 'express';
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  type HttpsFunction,
  type HttpsOptions,
  onCall,
  onRequest,
  type Request,
} from 'firebase-functions/https';
import { z } from 'zod';
import type { User } from '../../../src/domain/api';
import { authenticateRequest, readLiveUser } from './caller';

const MAX_ERROR_MESSAGE_LENGTH = 500;

/** Returns `data` parsed by `schema`, or throws `invalid-argument` naming the invalid fields. */
export function parseRequest<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (!result.success) {
    const message = z.prettifyError(result.error).slice(0, MAX_ERROR_MESSAGE_LENGTH);
    throw new HttpsError('invalid-argument', message);
  }
  return result.data;
}

/** Defines a callable that accepts only a live user and data that matches `schema`. */
export function defineCallable<Data, Result>(
  schema: z.ZodType<Data>,
  handleCall: (data: Data, caller: User) => Promise<Result>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Result>> {
  return onCall(options, async (request) => {
    const caller = await readLiveUser(request.auth?.uid);
    return handleCall(parseRequest(schema, request.data), caller);
  });
}

/**
 * Defines a POST endpoint with CORS that accepts only a live user. An `HttpsError` becomes its HTTP
 * status with the body `{ error: { status, message, details } }`, as for a callable.
 */
export function defineHttpFunction(
  handleRequest: (request: Request, response: Response, caller: User) => Promise<void>,
  options: HttpsOptions = {},
): HttpsFunction {
  return onRequest({ cors: true, ...options }, async (request, response) => {
    try {
      if (request.method !== 'POST') {
        throw new HttpsError('invalid-argument', `method must be POST, not ${request.method}.`);
      }
      await handleRequest(request, response, await authenticateRequest(request));
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
    }
  });
}
