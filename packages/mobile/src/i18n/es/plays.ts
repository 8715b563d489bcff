import type { plays as english } from '../en/plays';

export const plays: typeof english = {};
