import { isLive } from '../../../../src/domain/entities';
import {
  locateCell,
  type SheetPosition,
  type WorkbookLayout,
} from '../../../../src/domain/spreadsheet';
import { getMemberName, type ThreadContent } from '../threadContent';

export interface CellComment extends SheetPosition {
  /** The body with its author, since a note in Excel has no replies. */
  text: string;
}

/** Lists the comments on live cells, oldest first. */
export function listCellComments(content: ThreadContent, layout: WorkbookLayout): CellComment[] {
  return content.cellComments
    .filter(isLive)
    .sort((left, right) => left.createdAt - right.createdAt)
    .flatMap(({ targetId, authorId, body, resolved }) => {
      const position = locateCell(layout, targetId);
      const label = [getMemberName(content, authorId), resolved && '(resolved)'].filter(Boolean);
      const text = label.length > 0 ? `${label.join(' ')}: ${body}` : body;
      return position ? { ...position, text } : [];
    });
}
