export const DOCUMENT_PATH = /^word\/document\d*\.xml$/;
/** The parts whose text is imported. */
export const BODY_PATH = /^word\/(?:document\d*|footnotes|endnotes)\.xml$/;
export const HEADER_OR_FOOTER_PATH = /^word\/(?:header|footer)\d*\.xml$/;
