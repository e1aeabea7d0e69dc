import { Fragment, type Attrs, type Mark, type Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { Step, StepResult, type Mappable } from '@tiptap/pm/transform';

/** For the block that starts at `position`. An absent attribute, and absent marks, stay. */
export type MarkupChange = { position: number; attributes?: Attrs; marks?: readonly Mark[] };

function applyChange(node: Node, { attributes, marks = node.marks }: MarkupChange): Node {
  return node.type.create({ ...node.attrs, ...attributes }, node.content, marks);
}

function invertChange(
  node: Node,
  { position, attributes = {}, marks }: MarkupChange,
): MarkupChange {
  const entries = Object.keys(attributes).map((name) => [name, node.attrs[name]]);
  return { position, attributes: Object.fromEntries(entries), marks: marks && node.marks };
}

/**
 * Changes the attributes and marks of many blocks in one pass. ProseMirror's own steps each change
 * one node and copy the list of blocks, which is quadratic for a whole document.
 */
class BlockMarkupStep extends Step {
  constructor(private readonly changes: readonly MarkupChange[]) {
    super();
  }

  private forEachChange(
    doc: Node,
    visit: (node: Node, change: MarkupChange, index: number) => void,
  ): void {
    const changesByPosition = new Map(this.changes.map((change) => [change.position, change]));
    doc.forEach((node, position, index) => {
      const change = changesByPosition.get(position);
      if (change) visit(node, change, index);
    });
  }

  override apply(doc: Node): StepResult {
    const nodes = [...doc.children];
    this.forEachChange(doc, (node, change, index) => {
      nodes[index] = applyChange(node, change);
    });
    return StepResult.ok(doc.copy(Fragment.fromArray(nodes)));
  }

  override invert(doc: Node): Step {
    const inverseChanges: MarkupChange[] = [];
    this.forEachChange(doc, (node, change) => inverseChanges.push(invertChange(node, change)));
    return new BlockMarkupStep(inverseChanges);
  }

  override map(mapping: Mappable): Step | null {
    const mappedChanges = this.changes.flatMap((change) => {
      const { pos, deletedAfter } = mapping.mapResult(change.position, 1);
      return deletedAfter ? [] : { ...change, position: pos };
    });
    return mappedChanges.length > 0 ? new BlockMarkupStep(mappedChanges) : null;
  }

  override toJSON(): object {
    return { stepType: 'blockMarkup', changes: this.changes };
  }
}

/** Adds one step for `changes`, or none if it is empty. The caret and the stored marks stay. */
export function changeMarkup(
  transaction: Transaction,
  changes: readonly MarkupChange[],
): Transaction {
  if (changes.length === 0) return transaction;
  const { storedMarks } = transaction;
  return transaction.step(new BlockMarkupStep(changes)).setStoredMarks(storedMarks);
}
