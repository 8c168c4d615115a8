import type { Academy } from './academy';

export function addEvaluations(_academy: Academy): void {}
