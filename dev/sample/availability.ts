import type { Academy } from './academy';

export function addAvailability(_academy: Academy): void {}
