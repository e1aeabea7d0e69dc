const INVALID_XML_CHARACTERS = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Removes the characters that XML 1.0 forbids, one of which makes Office refuse the file. */
export function toXmlText(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '');
}
