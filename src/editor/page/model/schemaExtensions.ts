import type { Extensions } from '@tiptap/core';
import { Bold } from '@tiptap/extension-bold';
import { Code } from '@tiptap/extension-code';
import { Document } from '@tiptap/extension-document';
import { HardBreak } from '@tiptap/extension-hard-break';
import { Italic } from '@tiptap/extension-italic';
import { Strike } from '@tiptap/extension-strike';
import { Text } from '@tiptap/extension-text';
import { Underline } from '@tiptap/extension-underline';

import { BLOCK_GROUP, BlockGroup } from './blockGroup';
import { Link } from './link';
import { SheetEmbed } from './sheetEmbed';
import { TextBlock } from './textBlock';

/** The nodes and marks of a document. */
export const SCHEMA_EXTENSIONS: Extensions = [
  Document.extend({ marks: BLOCK_GROUP }),
  BlockGroup,
  TextBlock,
  SheetEmbed,
  Text,
  HardBreak,
  Link,
  Bold,
  Italic,
  Underline,
  Strike,
  // A stored run can combine code with any other format.
  Code.extend({ excludes: 'code' }),
];
