import type { destinations as english } from '../en/destinations';

export const destinations: typeof english = {};
