import { Fragment, type Mark, type MarkType, type Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { Step, StepResult, type Mappable } from '@tiptap/pm/transform';

/** The text from `from` to `to` gets `mark`, or loses its mark of the step's type for null. */
export type MarkRange = { from: number; to: number; mark: Mark | null };

/** `ranges` are sorted and disjoint. `inverseRanges` restore the marks that they replace. */
function applyRanges(
  doc: Node,
  markType: MarkType,
  ranges: readonly MarkRange[],
): { newDoc: Node; inverseRanges: MarkRange[] } {
  const inverseRanges: MarkRange[] = [];
  let rangeIndex = 0;

  /** The first range that ends after `position`, which never decreases between calls. */
  function findRange(position: number): MarkRange | undefined {
    while ((ranges[rangeIndex]?.to ?? Infinity) <= position) rangeIndex += 1;
    return ranges[rangeIndex];
  }

  function setMark(node: Node, from: number, mark: Mark | null): Node {
    const oldMark = markType.isInSet(node.marks) ?? null;
    if (oldMark === mark) return node;
    inverseRanges.push({ from, to: from + node.nodeSize, mark: oldMark });
    return node.mark(mark ? mark.addToSet(node.marks) : markType.removeFromSet(node.marks));
  }

  /** Splits `node`, which starts at `start`, at the boundaries of the ranges. */
  function markInlineNode(node: Node, start: number): Node[] {
    const end = start + node.nodeSize;
    const segments: Node[] = [];
    for (let from = start; from < end;) {
      const range = findRange(from);
      const isInRange = range !== undefined && range.from <= from;
      const to = Math.min(end, isInRange ? range.to : (range?.from ?? end));
      const segment = node.isText ? node.cut(from - start, to - start) : node;
      segments.push(isInRange ? setMark(segment, from, range.mark) : segment);
      from = to;
    }
    return segments;
  }

  function markBlock(block: Node, start: number): Node {
    if ((findRange(start)?.from ?? Infinity) >= start + block.nodeSize) return block;
    const previousChangeCount = inverseRanges.length;
    const nodes: Node[] = [];
    block.forEach((node, offset) => nodes.push(...markInlineNode(node, start + 1 + offset)));
    const isChanged = inverseRanges.length > previousChangeCount;
    return isChanged ? block.copy(Fragment.fromArray(nodes)) : block;
  }

  const blocks: Node[] = [];
  doc.forEach((block, position) => blocks.push(markBlock(block, position)));
  return { newDoc: doc.copy(Fragment.fromArray(blocks)), inverseRanges };
}

/**
 * Sets one type of mark on many ranges of text in one pass. ProseMirror's own steps, and their
 * inverses, each change one range and copy the list of blocks, which is quadratic for a document.
 */
class TextMarkStep extends Step {
  constructor(
    private readonly markType: MarkType,
    private readonly ranges: readonly MarkRange[],
  ) {
    super();
  }

  override apply(doc: Node): StepResult {
    return StepResult.ok(applyRanges(doc, this.markType, this.ranges).newDoc);
  }

  override invert(doc: Node): Step {
    const { inverseRanges } = applyRanges(doc, this.markType, this.ranges);
    return new TextMarkStep(this.markType, inverseRanges);
  }

  override map(mapping: Mappable): Step | null {
    const mappedRanges = this.ranges
      .map(({ from, to, mark }) => ({ from: mapping.map(from, 1), to: mapping.map(to, -1), mark }))
      .filter(({ from, to }) => from < to);
    return mappedRanges.length > 0 ? new TextMarkStep(this.markType, mappedRanges) : null;
  }

  override toJSON(): object {
    return { stepType: 'textMark', markType: this.markType.name, ranges: this.ranges };
  }
}

export function setTextMark(
  transaction: Transaction,
  markType: MarkType,
  range: MarkRange,
): Transaction {
  return transaction.step(new TextMarkStep(markType, [range]));
}
