import type { Mark } from '@tiptap/pm/model';
import { Plugin, PluginKey, type EditorState } from '@tiptap/pm/state';
import type { EditorProps, EditorView, MarkView } from '@tiptap/pm/view';

import { BLOCK_GROUP, GROUP_BLOCK_COUNT } from '../model/blockGroup';
import { createElement } from './elements';

const LONG_SELECTION_BLOCK_COUNT = 8 * GROUP_BLOCK_COUNT;
const VIEWPORT_MARGIN = '150%';

/** The state is true from the start of the system's Select All until the selection changes. */
const pluginKey = new PluginKey<boolean>('groupLayout');

/** The system's Select All lays out the selection before the editor learns of it. */
function createSelectAllHandlers(): EditorProps['handleDOMEvents'] {
  // A tap on the margin also starts a selection on the editor's element, in its mousedown's task.
  let isMouseDownTask = false;
  return {
    mousedown() {
      isMouseDownTask = true;
      setTimeout(() => (isMouseDownTask = false));
    },
    selectstart({ dom, state, dispatch }, { target }) {
      if (target === dom && !isMouseDownTask) dispatch(state.tr.setMeta(pluginKey, true));
    },
  };
}

/** The indexes of the blocks at the ends of the selection, and of a pending Select All. */
function listSelectionEnds(state: EditorState): number[] {
  const { $from, $to } = state.selection;
  const indexes = [$from.index(0), $to.index(0)];
  return pluginKey.getState(state) ? [0, ...indexes, state.doc.childCount] : indexes;
}

function getSelectionClass(state: EditorState): Record<string, string> {
  const indexes = listSelectionEnds(state);
  const isLong = Math.max(...indexes) - Math.min(...indexes) >= LONG_SELECTION_BLOCK_COUNT;
  return { class: isLong ? 'long-selection' : '' };
}

/** The groups that one key press can move an end of the selection into. */
function listGroupsNearSelection(state: EditorState): Set<Mark> {
  const blocks = listSelectionEnds(state).flatMap((index) =>
    state.doc.children.slice(Math.max(0, index - GROUP_BLOCK_COUNT), index + GROUP_BLOCK_COUNT),
  );
  return new Set(blocks.flatMap((block) => block.marks));
}

/** Sets the classes by which groups.css chooses the block groups that the browser lays out. */
export function createGroupLayoutPlugin(scroller: HTMLElement): Plugin<boolean> {
  const groupsByElement = new Map<HTMLElement, Mark>();
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        target.classList.toggle('near-viewport', isIntersecting);
      }
    },
    { root: scroller, rootMargin: VIEWPORT_MARGIN },
  );

  function createGroupView(group: Mark): MarkView {
    const dom = createElement('div', { class: 'block-group' });
    groupsByElement.set(dom, group);
    observer.observe(dom);
    return {
      dom,
      ignoreMutation: ({ type, target }) => type === 'attributes' && target === dom,
      destroy() {
        groupsByElement.delete(dom);
        observer.unobserve(dom);
      },
    };
  }

  function markGroupsNearSelection({ state }: EditorView): void {
    const nearGroups = listGroupsNearSelection(state);
    for (const [element, group] of groupsByElement) {
      element.classList.toggle('near-selection', nearGroups.has(group));
    }
  }

  return new Plugin<boolean>({
    key: pluginKey,
    state: {
      init: () => false,
      apply: (transaction, isSelectingAll) =>
        transaction.getMeta(pluginKey) ?? (isSelectingAll && !transaction.selectionSet),
    },
    props: {
      markViews: { [BLOCK_GROUP]: createGroupView },
      attributes: getSelectionClass,
      handleDOMEvents: createSelectAllHandlers(),
    },
    view: () => ({ update: markGroupsNearSelection }),
  });
}
