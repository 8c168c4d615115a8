import { useState, type ReactNode } from 'react';
import { SkillSheet } from '../../components/evaluations/SkillSheet';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/ChoiceRows';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { SortableList } from '../../components/ui/SortableList';
import { Txt } from '../../components/ui/Txt';
import { useReorderSkills, useSkills, useSwitchSkill } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { skillWords as words } from '../../i18n/skills';
import { EVALUATION_LIMITS, type Skill } from '../../types/evaluations';

export function SkillsScreen(): ReactNode {
  const t = useT();
  const live = useSkills();
  const skills = live.data ?? [];
  const reorder = useReorderSkills();
  const switching = useSwitchSkill();
  const [editing, setEditing] = useState<{ skill?: Skill }>();

  const renderSkill = (skill: Skill): ReactNode => (
    <SwitchRow
      title={skill.name}
      tone={skill.active ? 'text' : 'muted'}
      value={skill.active}
      onChange={(active) => switching.run(skill.id, active)}
      controls={
        <IconButton
          kind="bare"
          icon="create-outline"
          tone="muted"
          label={t(words.editNamed, { name: skill.name })}
          onPress={() => setEditing({ skill })}
        />
      }
    />
  );
  const list = (
    <SortableList
      header={<Txt kind="secondary">{t(words.hint)}</Txt>}
      items={skills}
      nameOf={(skill) => skill.name}
      renderItem={renderSkill}
      onReorder={reorder.run}
    />
  );
  const blank = <Blank icon="star-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)} />;
  const footer =
    skills.length < EVALUATION_LIMITS.skills ? (
      <Button kind="lime" icon="add" label={t(words.add)} disabled={!live.data} onPress={() => setEditing({})} />
    ) : (
      <Note text={t(words.tooMany, { limit: EVALUATION_LIMITS.skills })} />
    );

  return (
    <Screen title={t(words.title)} width="form" fixed footer={footer}>
      <Loaded live={live}>{() => (skills.length > 0 ? list : blank)}</Loaded>
      {editing && <SkillSheet skill={editing.skill} skills={skills} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
