import { useState } from 'react';
import { object } from 'yup';
import { useMe } from '../context/account';
import { skillsOf } from '../domain/queries/evaluations';
import { fold } from '../domain/text';
import { skillWords } from '../i18n/skills';
import { randomId } from '../services/ids';
import { write } from '../services/store';
import { EVALUATION_LIMITS, type Skill } from '../types/evaluations';
import { field } from '../types/fields';
import { useAction, type Action } from './useAction';
import { useForm, type Form } from './useForm';
import { useLiveList, type Live } from './useLive';

/** The coach's skills in their order, switched-off ones too. */
export const useSkills = (): Live<Skill[]> => useLiveList(skillsOf(useMe().id), { persist: true });

/** Renames a skill, or adds one after the others. */
export function useSkillForm(skill: Skill | undefined, skills: Skill[], onSaved: () => void): Form<{ name: string }> {
  const coachId = useMe().id;
  const [id] = useState(() => skill?.id ?? randomId());
  const others = skills.filter((other) => other.id !== id);
  const isUnused = (name: string): boolean => others.every((other) => fold(other.name) !== fold(name));
  const sortOrder = (others.at(-1)?.sortOrder ?? -1) + 1;
  return useForm({
    initialValues: { name: skill?.name ?? '' },
    schema: object({ name: field.name(EVALUATION_LIMITS.skillName).test('unused', skillWords.nameTaken, isUnused) }),
    onSubmit: ({ name }) =>
      write((batch) =>
        skill
          ? batch.update('skills', id, { name })
          : batch.set('skills', { id, coachId, name, active: true, sortOrder }),
      ),
    onSaved,
  });
}

export const useSwitchSkill = (): Action<[skillId: string, active: boolean]> =>
  useAction((skillId: string, active: boolean) => write((batch) => batch.update('skills', skillId, { active })));

export const useReorderSkills = (): Action<[Skill[]]> =>
  useAction((skills: Skill[]) =>
    write((batch) => skills.forEach(({ id }, sortOrder) => batch.update('skills', id, { sortOrder }))),
  );
