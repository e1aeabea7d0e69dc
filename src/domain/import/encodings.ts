import { z } from 'zod';

/** WHATWG labels: the code pages that Windows and old Macs save text in, and then UTF-8. */
export const TEXT_ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
  'windows-1254',
  'windows-1253',
  'windows-1257',
  'windows-1255',
  'windows-1256',
  'windows-874',
  'windows-1258',
  'iso-8859-2',
  'koi8-r',
  'euc-jp',
  'utf-8',
] as const;

export const textEncodingSchema = z.enum(TEXT_ENCODINGS);
export type TextEncoding = z.infer<typeof textEncodingSchema>;

/** `sample` has the first non-ASCII words of a file, as `encoding` decodes them. */
export const encodingOptionSchema = z.object({ encoding: textEncodingSchema, sample: z.string() });
export type EncodingOption = z.infer<typeof encodingOptionSchema>;
