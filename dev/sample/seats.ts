import type { Academy } from './academy';

export function addSeats(_academy: Academy): void {}
