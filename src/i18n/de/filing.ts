import type { filing as english } from '../en/filing';

export const filing: typeof english = {};
