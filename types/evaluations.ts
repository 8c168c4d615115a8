export type EvaluationsRecords = Record<never, never>;

export const evaluationsCalls = {};
