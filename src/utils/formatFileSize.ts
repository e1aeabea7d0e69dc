import { i18n } from '../locales';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file just over a limit does not show the limit as its size. */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? i18n.t('import:size.kilobytes', { value: Math.ceil(byteCount / KILOBYTE) })
    : i18n.t('import:size.megabytes', { value: Math.ceil((byteCount / MEGABYTE) * 10) / 10 });
}
