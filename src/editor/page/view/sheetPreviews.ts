import { mdiArrowExpand, mdiDotsHorizontal, mdiTable } from '@mdi/js';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';

import type { EmbedPreview, PageMessage, PreviewCell } from '../../protocol';
import { getBlockId } from '../model/blockNodes';
import { createButton, createElement, createIcon } from './elements';

export type SheetPreviews = {
  createNodeView(node: Node): NodeView;
  hasSheet(sheetId: string): boolean;
  setPreviews(previews: readonly EmbedPreview[]): void;
};

function createCell(cell: PreviewCell): HTMLElement {
  const element = createElement('td', {}, [cell.text]);
  element.classList.toggle('has-comment', cell.hasComment);
  element.classList.toggle('has-note', cell.hasNote);
  Object.assign(element.style, {
    textAlign: cell.alignment,
    fontWeight: cell.isBold ? '600' : '',
    fontStyle: cell.isItalic ? 'italic' : '',
    color: cell.color,
    backgroundColor: cell.fill,
  });
  return element;
}

function createTable({ rows, columnWidths }: EmbedPreview): HTMLElement {
  const totalWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  const columnElements = columnWidths.map((width) =>
    createElement('col', { style: `width: ${(100 * width) / totalWidth}%` }),
  );
  const rowElements = rows.map((cells) => createElement('tr', {}, cells.map(createCell)));
  return createElement('table', {}, [
    createElement('colgroup', {}, columnElements),
    createElement('tbody', {}, rowElements),
  ]);
}

function renderPreview(
  preview: EmbedPreview,
  blockId: string,
  postMessage: (message: PageMessage) => void,
): HTMLElement[] {
  const { sheetId } = preview;
  const openButton = createButton(
    { class: 'embed-open', 'aria-label': preview.openLabel },
    [createIcon(mdiArrowExpand)],
    () => postMessage({ type: 'openSheet', sheetId }),
  );
  const menuButton = createButton(
    { class: 'embed-menu', 'aria-label': preview.menuLabel },
    [createIcon(mdiDotsHorizontal)],
    () => postMessage({ type: 'openSheetMenu', sheetId, blockId }),
  );
  const name = createElement('span', {}, [preview.name]);
  return [
    createElement('div', { class: 'embed-header' }, [
      createIcon(mdiTable),
      name,
      menuButton,
      openButton,
    ]),
    createTable(preview),
    ...(preview.footer ? [createElement('div', { class: 'embed-footer' }, [preview.footer])] : []),
  ];
}

/** Renders the embedded spreadsheets from the values that the host calculates. */
export function createSheetPreviews(postMessage: (message: PageMessage) => void): SheetPreviews {
  let previewsById = new Map<string, EmbedPreview>();
  const renderers = new Set<() => void>();

  function createNodeView(node: Node): NodeView {
    const dom = createElement('div', { class: 'embed' });
    let renderedJson: string | undefined;
    function renderIfChanged(): void {
      const preview = previewsById.get(node.attrs.sheetId);
      const json = JSON.stringify(preview);
      if (!preview || json === renderedJson) return;
      renderedJson = json;
      dom.replaceChildren(...renderPreview(preview, getBlockId(node), postMessage));
    }
    renderIfChanged();
    renderers.add(renderIfChanged);
    return {
      dom,
      stopEvent: () => true,
      ignoreMutation: (mutation) => mutation.type !== 'selection',
      destroy: () => renderers.delete(renderIfChanged),
    };
  }

  return {
    createNodeView,
    hasSheet: (sheetId) => previewsById.has(sheetId),
    setPreviews(previews) {
      previewsById = new Map(previews.map((preview) => [preview.sheetId, preview]));
      renderers.forEach((renderIfChanged) => renderIfChanged());
    },
  };
}
