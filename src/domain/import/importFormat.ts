export const IMPORT_FORMATS = ['docx', 'html', 'txt', 'md', 'enex', 'xlsx', 'csv'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

const FORMATS_BY_EXTENSION = new Map<string, ImportFormat>([
  ...IMPORT_FORMATS.map((format) => [`.${format}`, format] as const),
  ['.htm', 'html'],
  ['.markdown', 'md'],
]);

export const IMPORT_EXTENSIONS = [...FORMATS_BY_EXTENSION.keys()];

/** `extension` is in lower case with its dot, or empty. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.includes('.') ? fileName.lastIndexOf('.') : fileName.length;
  return {
    baseName: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex).trim().toLowerCase(),
  };
}

export function getImportFormat(fileName: string): ImportFormat | null {
  return FORMATS_BY_EXTENSION.get(splitFileName(fileName).extension) ?? null;
}

export function getImportedThreadType(format: ImportFormat): 'document' | 'spreadsheet' {
  return format === 'xlsx' || format === 'csv' ? 'spreadsheet' : 'document';
}
