import { object, type InferType } from 'yup';
import type { Instant } from './basics';
import { callable } from './contract';
import { field } from './fields';

export const EVALUATION_LIMITS = {
  skills: 40,
  skillName: 40,
  skillNote: 500,
  frequencyDays: 365,
  /** How many evaluations are read at a time, and the most that a shared chart goes back. */
  page: 60,
};

export const STARS = [1, 2, 3, 4, 5];

/** It is switched off rather than deleted, so that history keeps its name. */
export interface Skill {
  id: string;
  coachId: string;
  name: string;
  active: boolean;
  sortOrder: number;
}

/** What a coach enters. Both maps are by skill id, and leave out what is blank. */
export interface Ratings {
  stars: Record<string, number>;
  notes: Record<string, string>;
  summary: string;
}

const shareParts = object({ skills: field.flag(), notes: field.flag(), chart: field.flag() });
export type ShareParts = InferType<typeof shareParts>;

export interface Evaluation extends Ratings {
  id: string;
  coachId: string;
  playerId: string;
  sessionId: string | null;
  /** Its class's title, or empty. */
  title: string;
  date: Instant;
  updatedAt: Instant;
  /** Written by the server. `version` is the `updatedAt` that was sent. */
  share: { at: Instant; version: Instant; parts: ShareParts } | null;
}

export interface SkillTrend {
  id: string;
  name: string;
  /** Oldest first. */
  points: { date: Instant; stars: number }[];
}

/** An evaluation as its player sees it. */
export interface EvaluationView {
  date: Instant;
  title: string;
  coachName: string;
  ratings: { id: string; name: string; stars: number | null; note: string }[];
  summary: string;
  trends: SkillTrend[];
}

/** A copy of only the parts that the coach chose. It has its evaluation's id. */
export interface SharedEvaluation extends EvaluationView {
  id: string;
  evaluationId: string;
  coachId: string;
  playerId: string;
  sharedAt: Instant;
}

/** Its id is the coach's. */
interface EvaluationSettings {
  id: string;
  frequencyDays: number;
}

export interface EvaluationsRecords {
  skills: Skill;
  evaluations: Evaluation;
  sharedEvaluations: SharedEvaluation;
  evaluationSettings: EvaluationSettings;
}

const oneEvaluation = object({ evaluationId: field.id() });

export const evaluationsCalls = {
  /** Sending again replaces the player's copy. */
  shareEvaluation: callable('coach', oneEvaluation.shape({ parts: shareParts })).returns(),
  stopSharingEvaluation: callable('coach', oneEvaluation).returns(),
  deleteEvaluation: callable('coach', oneEvaluation).returns(),
};
