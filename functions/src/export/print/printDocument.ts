import type { TextRun } from '../../../../src/domain/inlineContent';

export type Alignment = 'left' | 'center' | 'right';

export interface TableCell {
  text: string;
  alignment: Alignment;
  isBold: boolean;
  isItalic: boolean;
  textColor: string | null;
  fillColor: string | null;
}

export interface Table {
  kind: 'table';
  caption: string;
  /** In points, adding up to the width of the page's content. */
  columnWidths: number[];
  rows: TableCell[][];
  /** Whether the first row repeats on each page. */
  hasHeaderRow: boolean;
}

export type TextBlock = { runs: TextRun[] } & (
  | { kind: 'title' }
  | { kind: 'paragraph' }
  | { kind: 'heading'; level: 1 | 2 | 3 }
  | { kind: 'bulletItem'; depth: number }
  | { kind: 'numberedItem'; depth: number; number: number }
  /** `detail` is a second, smaller line, such as a task's assignee and due date. */
  | { kind: 'checklistItem'; depth: number; isChecked: boolean; detail?: string }
);

export type ListItem = Extract<TextBlock, { depth: number }>;

export type PrintBlock = TextBlock | Table;

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

/** A document or task list as the PDF writer and the Word writer both draw it. */
export interface PrintDocument {
  title: string;
  pageSize: PageSize;
  blocks: PrintBlock[];
}
