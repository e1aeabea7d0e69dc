import { LIMITS } from '../../../domain/limits';
import type { PageMessage, PageSettings } from '../../protocol';
import { createElement } from './elements';

type TitleField = {
  element: HTMLElement;
  setTitle(title: string): void;
  selectText(): void;
  applySettings(settings: PageSettings): void;
};

/** The thread's title, above the text. `onSubmit` is called for Enter. */
export function createTitleField(
  postMessage: (message: PageMessage) => void,
  onSubmit: () => void,
): TitleField {
  const input = createElement('textarea', { rows: '1', enterkeyhint: 'next', dir: 'auto' });
  const element = createElement('div', { class: 'title' }, [input]);
  let storedTitle = '';
  let hasTyped = false;

  function showText(text: string): void {
    if (input.value !== text) input.value = text;
    // The style sheet sizes the field from a hidden copy of its text.
    element.dataset.text = text;
  }

  input.addEventListener('beforeinput', (event) => {
    if (event.inputType !== 'insertLineBreak') return;
    event.preventDefault();
    onSubmit();
  });
  input.addEventListener('input', () => {
    if (input.value.length > LIMITS.titleLength) {
      showText(element.dataset.text ?? '');
      postMessage({ type: 'limitExceeded', limit: 'titleLength' });
      return;
    }
    hasTyped = true;
    showText(input.value.replace(/\n/g, ' '));
    if (input.value.trim() === '') return;
    storedTitle = input.value.trim();
    postMessage({ type: 'rename', title: storedTitle });
  });
  input.addEventListener('focus', () => postMessage({ type: 'focus', field: 'title' }));
  input.addEventListener('blur', () => {
    hasTyped = false;
    showText(storedTitle);
    postMessage({ type: 'focus', field: null });
  });

  return {
    element,
    setTitle(title) {
      storedTitle = title;
      if (!hasTyped) showText(title);
    },
    selectText() {
      input.focus();
      input.select();
    },
    applySettings({ isEditable, labels }) {
      input.readOnly = !isEditable;
      input.placeholder = labels.title;
      input.setAttribute('aria-label', labels.title);
    },
  };
}
