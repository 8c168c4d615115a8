import type { Academy } from './academy';

export function addLibrary(_academy: Academy): void {}
