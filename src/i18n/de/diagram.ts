import type { diagram as english } from '../en/diagram';

export const diagram: typeof english = {};
