import { type Document, type Element, isTag } from 'domhandler';
import {
  appendChild,
  findAll,
  findOne,
  getElementsByTagName,
  replaceElement,
  textContent,
} from 'domutils';
import escapeHtml from 'escape-html';

import { IMPORT_LIMITS } from '../../../../src/domain/import/limits';
import { getOrCreate } from '../../../../src/domain/maps';
import type { ConversionContext, Converter, ThreadDraft } from '../conversion';
import { convertDom } from '../html/convertDom';
import { parseMarkup } from '../html/parseMarkup';
import { getInlineStyle } from '../html/styles';
import { readText } from '../readText';
import { assertWithinLimit, ImportRefusal } from '../refusal';

const TIMESTAMP = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

function listChildren(parent: Element, tagName: string): Element[] {
  return parent.children.filter(isTag).filter(({ name }) => name === tagName);
}

function getChildText(parent: Element, tagName: string): string {
  return textContent(listChildren(parent, tagName)).trim();
}

/** The calendar date in the task's own time zone, or in UTC if that zone is unknown. */
function formatDueDate(task: Element): string | null {
  const timestamp = getChildText(task, 'dueDate');
  const date = new Date(timestamp.replace(TIMESTAMP, '$1-$2-$3T$4:$5:$6Z'));
  if (Number.isNaN(date.getTime())) return null;
  try {
    return date.toLocaleDateString('en-CA', { timeZone: getChildText(task, 'timeZone') });
  } catch {
    return date.toLocaleDateString('en-CA', { timeZone: 'UTC' });
  }
}

function createChecklist(tasks: readonly Element[]): Document {
  const items = tasks
    .map((task) => ({ task, weight: getChildText(task, 'sortWeight') }))
    .sort((left, right) => Number(left.weight > right.weight) - Number(left.weight < right.weight))
    .map(({ task }) => {
      const dueDate = formatDueDate(task);
      const text = getChildText(task, 'title') + (dueDate ? ` (due ${dueDate})` : '');
      const isChecked = getChildText(task, 'taskStatus') === 'completed';
      return `<li aria-checked="${isChecked}">${escapeHtml(text)}</li>`;
    });
  return parseMarkup(`<ul>${items.join('')}</ul>`);
}

/** Tasks lie outside the note's body, which holds a placeholder for each group of them. */
function insertTasks(body: Document, tasks: readonly Element[]): void {
  const tasksByGroupId = new Map<string, Element[]>();
  for (const task of tasks) {
    const groupId = getChildText(task, 'taskGroupNoteLevelID').toLowerCase();
    getOrCreate(tasksByGroupId, groupId, () => []).push(task);
  }

  const isPlaceholder = (element: Element): boolean =>
    getInlineStyle(element).has('--en-task-group');
  for (const placeholder of findAll(isPlaceholder, body.children)) {
    const groupId = getInlineStyle(placeholder).get('--en-id') ?? '';
    const [checklist] = createChecklist(tasksByGroupId.get(groupId) ?? []).children;
    if (checklist) replaceElement(placeholder, checklist);
    tasksByGroupId.delete(groupId);
  }
  const [remainingChecklist] = createChecklist([...tasksByGroupId.values()].flat()).children;
  if (remainingChecklist) appendChild(body, remainingChecklist);
}

/** A clipped page has its address outside the body. */
function appendSourceLink(body: Document, note: Element): void {
  const [attributes] = listChildren(note, 'note-attributes');
  const url = escapeHtml(attributes ? getChildText(attributes, 'source-url') : '');
  const [paragraph] = parseMarkup(`<p><a href="${url}">${url}</a></p>`).children;
  if (url.startsWith('http') && paragraph) appendChild(body, paragraph);
}

function convertNote(note: Element, context: ConversionContext): ThreadDraft {
  const body = parseMarkup(getChildText(note, 'content'), { recognizeSelfClosing: true });
  insertTasks(body, listChildren(note, 'task'));
  appendSourceLink(body, note);

  // A resource that the body shows is reported with the body.
  const shownMediaCount = getElementsByTagName('en-media', body).length;
  const resourceCount = listChildren(note, 'resource').length;
  context.addWarning('attachments', Math.max(0, resourceCount - shownMediaCount));
  context.addWarning('tags', listChildren(note, 'tag').length);
  return { title: getChildText(note, 'title'), ...convertDom(body, context) };
}

export const convertEnex: Converter = async (bytes, context) => {
  const text = readText(bytes, context);
  const { children } = parseMarkup(text, { xmlMode: true });
  const root = findOne(({ name }) => name === 'en-export', children);
  // The parser accepts a truncated file, whose last notes would be dropped silently.
  if (!root || !text.includes('</en-export>')) throw new ImportRefusal({ cause: 'corrupt' });

  const notes = getElementsByTagName('note', root);
  if (notes.length === 0) throw new ImportRefusal({ cause: 'empty' });
  assertWithinLimit('tooManyThreads', notes.length, IMPORT_LIMITS.threadCount);
  return notes.map((note) => convertNote(note, context));
};
