import { Mark, type Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { isTextChange } from '../model/changedBlocks';
import { formatContinuedCounters, getFormat, isListItem, isNumbered } from '../model/textBlock';

/** An item that starts or follows a block group, and the last number before it at each depth. */
type Continuation = { from: number; to: number; numbers: number[] };

export function listContinuations(doc: Node): Continuation[] {
  const continuations: Continuation[] = [];
  const numbers: number[] = [];
  let previousMarks = Mark.none;
  doc.forEach((node, position) => {
    const format = getFormat(node);
    const startsGroup = !Mark.sameSet(node.marks, previousMarks);
    previousMarks = node.marks;
    if (!isListItem(format)) {
      numbers.length = 0;
      return;
    }
    const length = isNumbered(format) ? format.depth + 1 : format.depth;
    numbers.splice(length);
    while (numbers.length < length) numbers.push(0);
    if (startsGroup && length > 0) {
      continuations.push({ from: position, to: position + node.nodeSize, numbers: [...numbers] });
    }
    if (isNumbered(format)) numbers[format.depth] = (numbers[format.depth] ?? 0) + 1;
  });
  return continuations;
}

function createDecorations(doc: Node): DecorationSet {
  const decorations = listContinuations(doc).map(({ from, to, numbers }) =>
    Decoration.node(from, to, { style: formatContinuedCounters(numbers) }),
  );
  return DecorationSet.create(doc, decorations);
}

/** CSS counters do not cross the edge of a block group, so this carries a list's numbers over it. */
export function createListNumberPlugin(): Plugin<DecorationSet> {
  return new Plugin<DecorationSet>({
    state: {
      init: (_, { doc }) => createDecorations(doc),
      apply({ docChanged, before, doc, mapping }, decorations) {
        if (!docChanged) return decorations;
        return isTextChange(before, doc) ? decorations.map(mapping, doc) : createDecorations(doc);
      },
    },
    props: {
      decorations(state) {
        return this.getState(state);
      },
    },
  });
}
