import { capture } from './de/capture';
import { common } from './de/common';
import { destinations } from './de/destinations';
import { diagram } from './de/diagram';
import { errors } from './de/errors';
import { filing } from './de/filing';
import { home } from './de/home';
import { markup } from './de/markup';
import { onboarding } from './de/onboarding';
import { pages } from './de/pages';
import { redact } from './de/redact';
import { review } from './de/review';
import { search } from './de/search';
import { settings } from './de/settings';
import { shell } from './de/shell';

export const german = {
  capture,
  common,
  destinations,
  diagram,
  errors,
  filing,
  home,
  markup,
  onboarding,
  pages,
  redact,
  review,
  search,
  settings,
  shell,
};
