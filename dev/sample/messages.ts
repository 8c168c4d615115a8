import type { Academy } from './academy';

export function addMessages(_academy: Academy): void {}
