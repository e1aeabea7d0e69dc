import { toXmlText } from '../xmlText';

const MAX_SHEET_NAME_LENGTH = 31;
const FORBIDDEN_CHARACTERS = /[*?:/\\[\]\s]+/g;
// Excel keeps this name for its change tracking.
const RESERVED_NAME = 'history';

function truncateName(name: string, length: number): string {
  return toXmlText(name.slice(0, length)).replace(/^['\s]+|['\s]+$/g, '') || 'Sheet';
}

/** Returns names that Excel accepts and that differ without regard to case, in the same order. */
export function toExcelSheetNames(names: readonly string[]): string[] {
  const usedNames = new Set([RESERVED_NAME]);
  return names.map((name) => {
    const allowedName = name.replace(FORBIDDEN_CHARACTERS, ' ').trim();
    let excelName = truncateName(allowedName, MAX_SHEET_NAME_LENGTH);
    for (let copyNumber = 2; usedNames.has(excelName.toLowerCase()); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      excelName = truncateName(allowedName, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(excelName.toLowerCase());
    return excelName;
  });
}
