import { capture } from './en/capture';
import { common } from './en/common';
import { destinations } from './en/destinations';
import { diagram } from './en/diagram';
import { errors } from './en/errors';
import { filing } from './en/filing';
import { home } from './en/home';
import { markup } from './en/markup';
import { onboarding } from './en/onboarding';
import { pages } from './en/pages';
import { redact } from './en/redact';
import { review } from './en/review';
import { search } from './en/search';
import { settings } from './en/settings';
import { shell } from './en/shell';

export const english = {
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
