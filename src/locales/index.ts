import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import chat from './en/chat';
import comments from './en/comments';
import common from './en/common';
import contacts from './en/contacts';
import documentStrings from './en/document';
import exportStrings from './en/export';
import historyStrings from './en/history';
import importStrings from './en/import';
import inbox from './en/inbox';
import members from './en/members';
import notifications from './en/notifications';
import settings from './en/settings';
import signIn from './en/signIn';
import spreadsheet from './en/spreadsheet';
import tasks from './en/tasks';
import thread from './en/thread';

const en = {
  chat,
  comments,
  common,
  contacts,
  document: documentStrings,
  export: exportStrings,
  history: historyStrings,
  import: importStrings,
  inbox,
  members,
  notifications,
  settings,
  signIn,
  spreadsheet,
  tasks,
  thread,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next falls back to its one/other rule, which is correct for
// English. A language with other plural forms needs the intl-pluralrules polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
