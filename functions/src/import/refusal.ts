import type { ImportFailure } from '../../../src/domain/import/importFailure';

type LimitCause = Extract<ImportFailure, { limit: number }>['cause'];

/** The only error that a conversion throws. */
export class ImportRefusal extends Error {
  constructor(
    readonly failure: ImportFailure,
    options?: ErrorOptions,
  ) {
    super(`Import refused: ${JSON.stringify(failure)}`, options);
  }
}

export function assertWithinLimit(cause: LimitCause, value: number, limit: number): void {
  if (value > limit) throw new ImportRefusal({ cause, limit });
}

/** Runs a third-party parser. Any other error than an `ImportRefusal` means a corrupt file. */
export async function runParser<Result>(parse: () => Promise<Result>): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal({ cause: 'corrupt' }, { cause: error });
  }
}
