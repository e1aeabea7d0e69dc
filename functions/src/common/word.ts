/** An export gives the thread's title this style, and an import reads it as the title again. */
export const TITLE_STYLE = { id: 'ThreadTitle', name: 'Thread Title' } as const;
