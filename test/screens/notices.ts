import type { Stop } from '../support/tour';

export const stops: Stop[] = [];
