import ExcelJS from 'exceljs';
import { convertFile } from '../../../functions/src/import/convertFile';

/** An .xlsx file as a library writes it. Its first sheet is named "Data". */
export async function writeWorkbook(
  fillWorkbook: (firstSheet: ExcelJS.Worksheet, workbook: ExcelJS.Workbook) => void,
) {
  const workbook = new ExcelJS.Workbook();
  fillWorkbook(workbook.addWorksheet('Data'), workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function convertSheetDrafts(bytes: Uint8Array) {
  return (await convertFile('a.xlsx', bytes)).threads[0]!.sheets;
}
