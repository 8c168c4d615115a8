import type { Academy } from './academy';

export function addClubs(_academy: Academy): void {}
