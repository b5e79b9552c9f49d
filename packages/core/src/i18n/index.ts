import { createInstance } from 'i18next';

import account from './en/account.json';
import api from './en/api.json';
import assistant from './en/assistant.json';
import binder from './en/binder.json';
import common from './en/common.json';
import documents from './en/documents.json';
import emergency from './en/emergency.json';
import exporting from './en/exporting.json';
import insurance from './en/insurance.json';
import journal from './en/journal.json';
import medications from './en/medications.json';
import print from './en/print.json';
import records from './en/records.json';
import shell from './en/shell.json';
import store from './en/store.json';
import subscription from './en/subscription.json';
import sync from './en/sync.json';
import visits from './en/visits.json';

// The catalogue lives in core because screens and printed pages use the same words.
const english = {
  account,
  api,
  assistant,
  binder,
  common,
  documents,
  emergency,
  exporting,
  insurance,
  journal,
  medications,
  print,
  records,
  shell,
  store,
  subscription,
  sync,
  visits,
};

export type Catalogue = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React and the print templates escape at the point of output.
  interpolation: { escapeValue: false },
});

const fixed = new Map<string, string>();

/** Words that take no values are looked up once, since a screen asks for hundreds. */
export const t = ((key: 'common.appName', values?: { count: number }): string => {
  if (values) return i18n.t(key, values);
  if (!fixed.has(key)) fixed.set(key, i18n.t(key));
  return fixed.get(key)!;
}) as typeof i18n.t;
