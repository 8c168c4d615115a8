import { starterSkills } from '../../../i18n/skills';
import { translator } from '../../../i18n/translate';
import type { Listeners } from '../core/context';
import { newId } from '../core/store';

export const addStarterSkills: Listeners['accountActivated'] = ({ account: { id: coachId, role, language } }, tx) => {
  if (role !== 'coach') return;
  const names = Object.values(starterSkills).map((phrase) => translator(language)(phrase));
  names.forEach((name, sortOrder) => tx.set('skills', { id: newId(), coachId, name, active: true, sortOrder }));
};
