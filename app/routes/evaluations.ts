import { FrequencyRow } from '../../components/evaluations/FrequencyRow';
import { SkillsMenuRow } from '../../components/evaluations/SkillsMenuRow';
import { evaluationWords } from '../../i18n/evaluations';
import { sharingWords } from '../../i18n/sharing';
import { skillWords } from '../../i18n/skills';
import { EvaluateClassScreen } from '../coach/EvaluateClassScreen';
import { EditEvaluationScreen, EvaluatePlayerScreen } from '../coach/EvaluatePlayerScreen';
import { ShareEvaluationScreen } from '../coach/ShareEvaluationScreen';
import { SkillsScreen } from '../coach/SkillsScreen';
import { SharedEvaluationScreen } from '../player/SharedEvaluationScreen';
import type { Area } from './route';

export type EvaluationsParams = {
  Skills: undefined;
  EvaluateClass: { sessionId: string };
  EvaluatePlayer: { playerId: string };
  EditEvaluation: { evaluationId: string };
  ShareEvaluation: { evaluationId: string };
  SharedEvaluation: { evaluationId: string };
};

const EVALUATING = { title: evaluationWords.evaluate, role: 'coach' } as const;

export const evaluationsArea: Area<EvaluationsParams> = {
  routes: {
    Skills: { path: 'skills', title: skillWords.title, role: 'coach', screen: () => SkillsScreen },
    EvaluateClass: { ...EVALUATING, path: 'classes/:sessionId/evaluate', screen: () => EvaluateClassScreen },
    EvaluatePlayer: { ...EVALUATING, path: 'players/:playerId/evaluate', screen: () => EvaluatePlayerScreen },
    EditEvaluation: { ...EVALUATING, path: 'evaluations/:evaluationId/edit', screen: () => EditEvaluationScreen },
    ShareEvaluation: {
      path: 'evaluations/:evaluationId/share',
      title: sharingWords.title,
      role: 'coach',
      screen: () => ShareEvaluationScreen,
    },
    SharedEvaluation: {
      path: 'evaluations/:evaluationId',
      title: sharingWords.evaluation,
      role: 'player',
      screen: () => SharedEvaluationScreen,
    },
  },
  menu: [
    { group: 'coaching', role: 'coach', row: () => SkillsMenuRow },
    { group: 'coaching', role: 'coach', row: () => FrequencyRow },
  ],
};
