import { LinkifyIt } from 'linkify-it';

import { isAllowedLink } from '../inlineContent';
import { findMentions, type NamedMember } from './mentions';

type TextSegment =
  { type: 'text' | 'mention'; text: string } | { type: 'link'; text: string; url: string };

type SegmentRange = { start: number; end: number; segment: TextSegment };

const APP_LINK_TAIL = /^\/\/[\w/-]+/;

const linkify = new LinkifyIt({ fuzzyLink: true }).add('sheaf:', {
  validate: (text, position) => APP_LINK_TAIL.exec(text.slice(position))?.[0].length ?? 0,
});

export function findLinks(text: string): { start: number; end: number; url: string }[] {
  return (linkify.match(text) ?? [])
    .filter((match) => isAllowedLink(match.url))
    .map((match) => ({ start: match.index, end: match.lastIndex, url: match.url }));
}

/** Splits `text` into plain text, links and mentions of `mentionedMembers`, dropping nothing. */
export function splitIntoSegments(
  text: string,
  mentionedMembers: readonly NamedMember[],
): TextSegment[] {
  const links = findLinks(text).map(({ start, end, url }): SegmentRange => {
    return { start, end, segment: { type: 'link', text: text.slice(start, end), url } };
  });
  const mentions = findMentions(text, mentionedMembers).map(({ start, end }): SegmentRange => {
    return { start, end, segment: { type: 'mention', text: text.slice(start, end) } };
  });

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, segment } of [...links, ...mentions].sort(
    (left, right) => left.start - right.start,
  )) {
    if (start < index) continue;
    segments.push({ type: 'text', text: text.slice(index, start) }, segment);
    index = end;
  }
  segments.push({ type: 'text', text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}
