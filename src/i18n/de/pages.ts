import type { pages as english } from '../en/pages';

export const pages: typeof english = {};
