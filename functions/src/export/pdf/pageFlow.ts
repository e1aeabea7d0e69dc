import { getContentWidth, PAGE_MARGIN } from '../print/pageStyle';
import type { PageSize } from '../print/printDocument';

/** The vertical position at which the next content is drawn, across pages. */
export interface PageFlow {
  pdf: PDFKit.PDFDocument;
  contentWidth: number;
  getRemainingHeight(): number;
  /** Requests a gap before the next content. Adjacent gaps collapse, and a page starts with none. */
  addSpace(height: number): void;
  /** Starts a new page unless `height` fits on this one. Returns whether it did. */
  ensureHeight(height: number): boolean;
  /** Allocates `height`, on a new page if needed, and returns its top. */
  allocateHeight(height: number): number;
}

export function createPageFlow(pdf: PDFKit.PDFDocument, pageSize: PageSize): PageFlow {
  let top = PAGE_MARGIN;
  let pendingSpace = 0;

  function getRemainingHeight(): number {
    return pageSize.height - PAGE_MARGIN - top - pendingSpace;
  }

  function addSpace(height: number): void {
    if (top > PAGE_MARGIN) pendingSpace = Math.max(pendingSpace, height);
  }

  function ensureHeight(height: number): boolean {
    if (height <= getRemainingHeight() || top === PAGE_MARGIN) return false;
    pdf.addPage();
    top = PAGE_MARGIN;
    pendingSpace = 0;
    return true;
  }

  function allocateHeight(height: number): number {
    ensureHeight(height);
    const allocatedTop = top + pendingSpace;
    top = allocatedTop + height;
    pendingSpace = 0;
    return allocatedTop;
  }

  const contentWidth = getContentWidth(pageSize);
  return { pdf, contentWidth, getRemainingHeight, addSpace, ensureHeight, allocateHeight };
}
