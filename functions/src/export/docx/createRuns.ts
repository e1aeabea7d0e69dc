import {
  ExternalHyperlink,
  type IRunOptions,
  type ParagraphChild,
  Tab,
  TextRun as Run,
} from 'docx';
import type { TextRun } from '../../../../src/domain/inlineContent';
import { hasRightToLeftScript } from '../print/direction';
import { toXmlText } from '../xmlText';
import { STYLE_IDS } from './styles';

// From a right-to-left letter to the last one before the next left-to-right letter.
const RIGHT_TO_LEFT_SPAN =
  /([\p{sc=Arabic}\p{sc=Hebrew}](?:\P{L}*?[\p{sc=Arabic}\p{sc=Hebrew}])*)/u;

function toRunOptions({ bold, italic, underline, strike, code, href }: TextRun): IRunOptions {
  return {
    bold,
    italics: italic,
    underline: underline && { type: 'single' },
    strike,
    style: code ? STYLE_IDS.code : href && 'Hyperlink',
  };
}

function createSpanRun(span: string, options: IRunOptions): Run {
  if (span === '\n') return new Run({ ...options, break: 1 });
  if (span === '\t') return new Run({ ...options, children: [new Tab()] });
  return new Run({ ...options, text: span, rightToLeft: hasRightToLeftScript(span) || undefined });
}

/** `overrides` applies to all of `runs`, for example a cell's colour. */
export function createRuns(
  runs: readonly TextRun[],
  overrides: IRunOptions = {},
): ParagraphChild[] {
  return runs.flatMap((run): ParagraphChild[] => {
    const options = { ...toRunOptions(run), ...overrides };
    const children = toXmlText(run.text)
      .split(/([\n\t])/)
      .flatMap((segment) => segment.split(RIGHT_TO_LEFT_SPAN))
      .filter((span) => span !== '')
      .map((span) => createSpanRun(span, options));
    if (!run.href || !URL.canParse(run.href)) return children;
    return [new ExternalHyperlink({ link: new URL(run.href).href, children })];
  });
}
