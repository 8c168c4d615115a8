import type { ReactNode } from 'react';
import { useSkillForm } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { skillWords } from '../../i18n/skills';
import type { Skill } from '../../types/evaluations';
import { FormSheet } from '../ui/Forms';
import { TextBox } from '../ui/TextBox';

export function SkillSheet({ skill, skills, onClose }: { skill?: Skill; skills: Skill[]; onClose(): void }): ReactNode {
  const t = useT();
  const form = useSkillForm(skill, skills, onClose);
  return (
    <FormSheet title={t(skill ? skillWords.edit : skillWords.add)} form={form} onClose={onClose}>
      <TextBox label={t(common.name)} {...form.bind('name')} autoFocus onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
