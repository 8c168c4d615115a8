import type { Academy } from './academy';

export function addBilling(_academy: Academy): void {}
