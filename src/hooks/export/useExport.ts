import { useLocales } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { Thread } from '../../domain/entities';
import { createExportFileName } from '../../domain/export/fileName';
import {
  EXPORT_FILE_TYPES,
  type ExportFailure,
  type ExportFormat,
} from '../../domain/export/formats';
import { requestExport } from '../../services/exportThread';
import type { OutgoingFile } from '../../services/files';

export type ExportState =
  | { step: 'choosing' }
  | { step: 'syncing' | 'creating'; format: ExportFormat }
  | { step: 'ready'; format: ExportFormat; file: OutgoingFile; hasDeliveryFailed: boolean }
  | { step: 'failed'; format: ExportFormat; reason: ExportFailure };

interface Export {
  state: ExportState;
  startExport: (format: ExportFormat) => Promise<void>;
  cancelExport: () => void;
  deliverFile: (format: ExportFormat, file: OutgoingFile) => Promise<void>;
}

/** Unmounting cancels a running export, so that no share sheet opens over another screen. */
export function useExport(thread: Thread): Export {
  const { firebase, fileGateway } = useDependencies();
  const { syncClient } = useSession();
  const [{ languageTag: locale }] = useLocales();
  const [state, setState] = useState<ExportState>({ step: 'choosing' });
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function deliverFile(format: ExportFormat, file: OutgoingFile): Promise<void> {
    setState({ step: 'ready', format, file, hasDeliveryFailed: false });
    try {
      await fileGateway.shareFile(file);
    } catch {
      setState({ step: 'ready', format, file, hasDeliveryFailed: true });
    }
  }

  async function runExport(format: ExportFormat, signal: AbortSignal): Promise<void> {
    setState({ step: 'syncing', format });
    await syncClient.waitUntilSynced(thread.id);
    if (signal.aborted) return;

    setState({ step: 'creating', format });
    const result = await requestExport(firebase, { threadId: thread.id, format, locale }, signal);
    if (signal.aborted) return;
    if (result.status === 'failed') {
      return setState({ step: 'failed', format, reason: result.reason });
    }

    const name = createExportFileName(thread.title, format);
    await deliverFile(format, { name, bytes: result.bytes, ...EXPORT_FILE_TYPES[format] });
  }

  async function startExport(format: ExportFormat): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      await runExport(format, signal);
    } catch {
      if (!signal.aborted) setState({ step: 'failed', format, reason: 'failed' });
    }
  }

  function cancelExport(): void {
    controller.current?.abort();
    setState({ step: 'choosing' });
  }

  return { state, startExport, cancelExport, deliverFile };
}
