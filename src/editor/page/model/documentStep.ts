import type { Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { Step, StepMap, StepResult } from '@tiptap/pm/transform';

/** `from` is a position in the old document. */
export type ReplacedRange = { from: number; oldSize: number; newSize: number };

/**
 * Replaces many ranges at once with a document that already has their new content. ProseMirror's
 * own step replaces one range and copies the list of blocks, which is quadratic for many ranges.
 */
class DocumentStep extends Step {
  constructor(
    private readonly newDoc: Node,
    private readonly stepMap: StepMap,
  ) {
    super();
  }

  override apply(): StepResult {
    return StepResult.ok(this.newDoc);
  }

  override getMap(): StepMap {
    return this.stepMap;
  }

  override invert(doc: Node): Step {
    return new DocumentStep(doc, this.stepMap.invert());
  }

  /** The step is valid for one document only. */
  override map(): null {
    return null;
  }

  override toJSON(): object {
    return { stepType: 'document', doc: this.newDoc.toJSON() };
  }
}

/** For a transaction outside the undo history. `ranges` are sorted and disjoint. */
export function replaceDocument(
  transaction: Transaction,
  newDoc: Node,
  ranges: readonly ReplacedRange[],
): Transaction {
  const stepMap = new StepMap(
    ranges.flatMap(({ from, oldSize, newSize }) => [from, oldSize, newSize]),
  );
  return transaction.step(new DocumentStep(newDoc, stepMap));
}
