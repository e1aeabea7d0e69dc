/** `body` is the note's HTML, and `otherElements` follow it, such as tasks and tags. */
export function createNote(title: string, body: string, otherElements = '') {
  const content = `<![CDATA[<?xml version="1.0" encoding="UTF-8"?><en-note>${body}</en-note>]]>`;
  return `<note><title>${title}</title><content>${content}</content>${otherElements}</note>`;
}

export function createEnex(...notes: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<en-export>${notes.join('\n')}</en-export>`;
}
