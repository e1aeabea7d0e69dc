import { mdiComment } from '@mdi/js';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';

import type { CommentMarker } from '../../protocol';
import { getBlockId } from '../model/blockNodes';
import { isTextChange } from '../model/changedBlocks';
import { createButton, createElement, createIcon } from './elements';

type Annotations = { markers: readonly CommentMarker[]; highlightedId: string | null };
type PluginState = Annotations & { decorations: DecorationSet };
type MarkerHandler = (blockId: string) => void;

const pluginKey = new PluginKey<PluginState>('annotations');

export function setAnnotations(view: EditorView, annotations: Partial<Annotations>): void {
  view.dispatch(view.state.tr.setMeta(pluginKey, annotations));
}

function renderMarker(
  { blockId, count, label }: CommentMarker,
  onPress: MarkerHandler,
): HTMLElement {
  const pill = createElement('span', {}, [createIcon(mdiComment), String(count)]);
  const button = createButton({ 'aria-label': label }, [pill], () => onPress(blockId));
  return createElement('div', { class: 'comment-marker' }, [button]);
}

function createDecorations(
  doc: Node,
  { markers, highlightedId }: Annotations,
  onPress: MarkerHandler,
): DecorationSet {
  if (markers.length === 0 && highlightedId === null) return DecorationSet.empty;
  const markersByBlockId = new Map(markers.map((marker) => [marker.blockId, marker]));
  const decorations: Decoration[] = [];
  doc.forEach((node, start) => {
    const end = start + node.nodeSize;
    const marker = markersByBlockId.get(getBlockId(node));
    if (getBlockId(node) === highlightedId) {
      decorations.push(Decoration.node(start, end, { class: 'highlighted' }));
    }
    if (!marker) return;
    // Between blocks, because an element inside the text disturbs Android's keyboards.
    const options = { key: `${marker.blockId} ${marker.label}`, side: -1, stopEvent: () => true };
    decorations.push(
      Decoration.node(start, end, { class: 'commented' }),
      Decoration.widget(end, () => renderMarker(marker, onPress), options),
    );
  });
  return DecorationSet.create(doc, decorations);
}

/** Renders the comment markers and the highlight of a revealed block. */
export function createAnnotationPlugin(onMarkerPress: MarkerHandler): Plugin {
  return new Plugin<PluginState>({
    key: pluginKey,
    state: {
      init: () => ({ markers: [], highlightedId: null, decorations: DecorationSet.empty }),
      apply(transaction, previous) {
        const { doc, before, mapping } = transaction;
        const changes: Partial<Annotations> | undefined = transaction.getMeta(pluginKey);
        if (!changes && !transaction.docChanged) return previous;
        const annotations = { ...previous, ...changes };
        const decorations =
          !changes && isTextChange(before, doc)
            ? previous.decorations.map(mapping, doc)
            : createDecorations(doc, annotations, onMarkerPress);
        return { ...annotations, decorations };
      },
    },
    props: { decorations: (state) => pluginKey.getState(state)?.decorations },
  });
}
