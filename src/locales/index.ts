import about from './en/about.json';
import catalog from './en/catalog.json';
import common from './en/common.json';
import downloads from './en/downloads.json';
import imports from './en/imports.json';
import library from './en/library.json';
import lookup from './en/lookup.json';
import paywall from './en/paywall.json';
import reader from './en/reader.json';
import review from './en/review.json';
import settings from './en/settings.json';
import tutor from './en/tutor.json';
import welcome from './en/welcome.json';
import words from './en/words.json';

export const english = {
  about,
  catalog,
  common,
  downloads,
  imports,
  library,
  lookup,
  paywall,
  reader,
  review,
  settings,
  tutor,
  welcome,
  words,
};
