import type { redact as english } from '../en/redact';

export const redact: typeof english = {};
