import type { ExportFailure } from '../../../src/domain/export/formats';

/** A refusal that a retry cannot fix, with a `reason` that the app explains to the user. */
export class ExportError extends Error {
  constructor(
    readonly reason: ExportFailure,
    message: string,
  ) {
    super(message);
  }
}
