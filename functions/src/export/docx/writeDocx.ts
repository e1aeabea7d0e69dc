import {
  Document,
  Footer,
  type IParagraphOptions,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TextRun,
} from 'docx';
import { createExcerpt } from '../../../../src/domain/text';
import { PRINT_COLORS } from '../colors';
import { isRightToLeftParagraph } from '../print/direction';
import {
  FOOTER_TITLE_LENGTH,
  getContentWidth,
  PAGE_MARGIN,
  SPACE_AFTER_TABLE,
  TEXT_STYLES,
} from '../print/pageStyle';
import type { PrintDocument, TextBlock } from '../print/printDocument';
import { toXmlText } from '../xmlText';
import { createRuns } from './createRuns';
import { createTable } from './createTable';
import { createNumbering, type Numbering } from './numbering';
import { DOCUMENT_STYLES, STYLE_IDS, toHalfPoints, toTwips } from './styles';

const DETAIL_RUN_OPTIONS = {
  size: toHalfPoints(TEXT_STYLES.detail.fontSize),
  color: PRINT_COLORS.secondaryText,
  strike: false,
};

function getBlockOptions(block: TextBlock, numbering: Numbering): IParagraphOptions {
  if (block.kind === 'paragraph') return {};
  if (block.kind === 'title') return { style: STYLE_IDS.title };
  if (block.kind === 'heading') return { heading: `Heading${block.level}` };
  return {
    style: block.kind === 'checklistItem' && block.isChecked ? STYLE_IDS.checkedItem : undefined,
    numbering: { reference: numbering.getReference(block), level: block.depth },
  };
}

function createParagraph(block: TextBlock, numbering: Numbering, isAfterTable: boolean): Paragraph {
  const detail = block.kind === 'checklistItem' ? block.detail : undefined;
  const detailRuns = detail ? createRuns([{ text: `\n${detail}` }], DETAIL_RUN_OPTIONS) : [];
  const needsSpace = isAfterTable && block.kind !== 'heading';
  return new Paragraph({
    ...getBlockOptions(block, numbering),
    bidirectional: isRightToLeftParagraph(block.runs) || undefined,
    spacing: needsSpace ? { before: toTwips(SPACE_AFTER_TABLE) } : undefined,
    children: [...createRuns(block.runs), ...detailRuns],
  });
}

function createFooter({ title, pageSize }: PrintDocument): Footer {
  const paragraph = new Paragraph({
    style: STYLE_IDS.footer,
    tabStops: [{ type: 'right', position: toTwips(getContentWidth(pageSize)) }],
    children: [
      ...createRuns([{ text: createExcerpt(title, FOOTER_TITLE_LENGTH) }]),
      ...[new Tab(), PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES].map(
        (child) => new TextRun({ children: [child] }),
      ),
    ],
  });
  return new Footer({ children: [paragraph] });
}

export function writeDocx(document: PrintDocument): Promise<Buffer> {
  const { title, pageSize, blocks } = document;
  const numbering = createNumbering(blocks);
  const margin = toTwips(PAGE_MARGIN);
  const page = {
    size: { width: toTwips(pageSize.width), height: toTwips(pageSize.height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin, footer: margin / 2 },
  };
  const children = blocks.flatMap((block, blockIndex) =>
    block.kind === 'table'
      ? createTable(block)
      : createParagraph(block, numbering, blocks[blockIndex - 1]?.kind === 'table'),
  );
  return Packer.toBuffer(
    new Document({
      title: toXmlText(title),
      creator: 'Sheaf',
      lastModifiedBy: 'Sheaf',
      styles: DOCUMENT_STYLES,
      numbering: { config: numbering.definitions },
      sections: [{ properties: { page }, footers: { default: createFooter(document) }, children }],
    }),
  );
}
