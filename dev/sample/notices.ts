import type { Academy } from './academy';

export function addNotices(_academy: Academy): void {}
