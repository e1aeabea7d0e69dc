import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { createExcerpt } from '../../../../src/domain/text';
import { PRINT_COLORS } from '../colors';
import { FOOTER_TITLE_LENGTH, getContentWidth, PAGE_MARGIN, TEXT_STYLES } from '../print/pageStyle';
import type { Alignment, PrintDocument } from '../print/printDocument';
import { drawLine } from './drawLine';
import { drawTable } from './drawTable';
import { drawTextBlock } from './drawTextBlock';
import { layOutText } from './layOutText';
import { createPageFlow } from './pageFlow';

function drawFooters(pdf: PDFKit.PDFDocument, { title, pageSize }: PrintDocument): void {
  const style = TEXT_STYLES.footer;
  const width = getContentWidth(pageSize);
  const top = pageSize.height - (PAGE_MARGIN + style.lineHeight) / 2;
  const box = { left: PAGE_MARGIN, top, width, style, color: PRINT_COLORS.secondaryText };

  function drawText(text: string, alignment: Alignment): void {
    const [line] = layOutText(pdf, [{ text }], style.fontSize, width);
    if (line) drawLine(pdf, line, { ...box, alignment });
  }

  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawText(createExcerpt(title, FOOTER_TITLE_LENGTH), 'left');
    drawText(`${pageIndex + 1} of ${pageCount}`, 'right');
  }
}

export async function writePdf(document: PrintDocument): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [document.pageSize.width, document.pageSize.height],
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.7',
    info: { Title: document.title, Creator: 'Sheaf' },
  });
  const flow = createPageFlow(pdf, document.pageSize);
  for (const block of document.blocks) {
    if (block.kind === 'table') drawTable(flow, block);
    else drawTextBlock(flow, block);
  }
  drawFooters(pdf, document);
  pdf.end();
  return buffer(pdf);
}
