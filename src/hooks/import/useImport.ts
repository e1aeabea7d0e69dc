import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { createId } from '../../domain/ids';
import type { TextEncoding } from '../../domain/import/encodings';
import { checkImportFile, type ImportFailure } from '../../domain/import/importFailure';
import { IMPORT_EXTENSIONS } from '../../domain/import/importFormat';
import { type ImportJob, isJobFinal } from '../../domain/import/importJob';
import {
  cancelImport,
  type ImportAttempt,
  importFile,
  type ImportProgress,
} from '../../services/importFile';

export type ImportState =
  | { status: 'idle' }
  | ({ attempt: ImportAttempt } & (
      | { status: 'running'; progress: ImportProgress; isCancelling: boolean }
      | { status: 'done'; job: ImportJob }
      | { status: 'refused'; failure: ImportFailure }
      /** The network or the server failed. The same attempt can be retried. */
      | { status: 'interrupted' }
    ));

export type ImportController = {
  state: ImportState;
  /** True while the picker is open or copies the file from a cloud drive. */
  isPicking: boolean;
  pickFile(): Promise<void>;
  /** Imports the refused file again in `encoding`. */
  selectEncoding(encoding: TextEncoding): void;
  retryImport(): void;
  stopImport(): Promise<void>;
};

function getFinalState(attempt: ImportAttempt, job: ImportJob): ImportState {
  if (!isJobFinal(job)) return { status: 'interrupted', attempt };
  return job.failure
    ? { status: 'refused', attempt, failure: job.failure }
    : { status: 'done', attempt, job };
}

export function useImport(): ImportController {
  const { t } = useTranslation('import');
  const { firebase, fileGateway } = useDependencies();
  const { syncClient } = useSession();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [isPicking, setIsPicking] = useState(false);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function runAttempt(attempt: ImportAttempt): Promise<void> {
    const { signal } = (abortController.current = new AbortController());
    let isSettled = false;
    const onProgress = (progress: ImportProgress): void => {
      if (isSettled || signal.aborted) return;
      setState({ status: 'running', attempt, progress, isCancelling: false });
    };

    onProgress({ stage: 'uploading', fraction: 0 });
    const finalState = await importFile(firebase, syncClient.userId, attempt, {
      onProgress,
      signal,
    }).then(
      (job) => getFinalState(attempt, job),
      (): ImportState => ({ status: 'interrupted', attempt }),
    );
    isSettled = true;
    if (!signal.aborted) setState(finalState);
  }

  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    const file = await fileGateway.pickFile(IMPORT_EXTENSIONS).catch(() => {
      showSnackbar({ message: t('pickerFailed') });
      return null;
    });
    setIsPicking(false);
    if (!file) return;

    const attempt = { file, requestId: createId() };
    const failure = checkImportFile(file.name, file.size);
    if (failure) setState({ status: 'refused', attempt, failure });
    else await runAttempt(attempt);
  }

  function selectEncoding(encoding: TextEncoding): void {
    if (state.status !== 'refused') return;
    // The refused job is final, so this attempt needs an id of its own.
    void runAttempt({ file: state.attempt.file, requestId: createId(), encoding });
  }

  function retryImport(): void {
    if (state.status === 'interrupted') void runAttempt(state.attempt);
  }

  async function stopImport(): Promise<void> {
    if (state.status !== 'running') return;
    const { attempt, progress } = state;
    abortController.current?.abort();
    setState({ ...state, isCancelling: true });

    const job = await cancelImport(firebase, attempt).catch(() => null);
    if (job?.state === 'done') {
      showSnackbar({ message: t('cancelTooLate') });
      return setState({ status: 'done', attempt, job });
    }
    const isCertain = job !== null || progress.stage === 'uploading';
    showSnackbar({ message: t(isCertain ? 'cancelled' : 'cancelUnconfirmed') });
    setState({ status: 'idle' });
  }

  return { state, isPicking, pickFile, selectEncoding, retryImport, stopImport };
}
