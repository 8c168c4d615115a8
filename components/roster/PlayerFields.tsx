import type { ReactNode } from 'react';
import { fold } from '../../domain/text';
import { dateOf } from '../../domain/time';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { PlayerValues } from '../../hooks/usePlayerEditing';
import { useLevels, usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { common, sideNames } from '../../i18n/common';
import { detailNames, playerProfileWords, playerWords } from '../../i18n/players';
import { SIDES } from '../../types/basics';
import { LevelPicker } from '../levels/LevelPicker';
import { PickOne } from '../ui/Choices';
import { Note } from '../ui/Note';
import { TextBox } from '../ui/TextBox';
import { WhenBox } from '../ui/WhenBox';

interface FieldsProps {
  form: Form<PlayerValues>;
}

export function PlayerFields({ form, hasAccount }: FieldsProps & { hasAccount?: boolean }): ReactNode {
  const t = useT();
  const levels = useLevels().data ?? [];
  const sides = [
    ...SIDES.map((value) => ({ value, label: t(sideNames[value]) })),
    { value: null, label: t(playerProfileWords.noSide) },
  ];
  return (
    <>
      {hasAccount ? <Note text={t(playerWords.fromAccount)} /> : <NameField form={form} />}
      <LevelPicker label={t(detailNames.level)} levels={levels} {...form.bind('levelId')} />
      <PickOne label={t(detailNames.side)} options={sides} {...form.bind('side')} />
      {!hasAccount && <ContactFields form={form} />}
      <TextBox label={t(detailNames.strengths)} multiline {...form.bind('strengths')} />
      <TextBox label={t(detailNames.weaknesses)} multiline {...form.bind('weaknesses')} />
    </>
  );
}

function NameField({ form }: FieldsProps): ReactNode {
  const t = useT();
  const players = usePlayers().data;
  const taken = new Set(players?.map(({ name }) => fold(name)));
  const typed = fold(form.values.name);
  const hasNamesake = !form.busy && typed !== fold(form.initial.name) && taken.has(typed);
  return (
    <TextBox
      label={t(common.name)}
      hint={hasNamesake ? t(playerWords.namesake) : undefined}
      autoCapitalize="words"
      autoComplete="off"
      autoFocus={form.initial.name === ''}
      onSubmitEditing={form.submit}
      {...form.bind('name')}
    />
  );
}

function ContactFields({ form }: FieldsProps): ReactNode {
  const t = useT();
  const today = dateOf(useNow(), useFormat().zone);
  return (
    <>
      <TextBox
        label={t(detailNames.phone)}
        hint={t(playerWords.phoneHint)}
        inputMode="tel"
        autoComplete="off"
        {...form.bind('phone')}
      />
      <TextBox
        label={t(detailNames.email)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.bind('email')}
      />
      <WhenBox
        mode="date"
        clearable
        label={t(detailNames.birthDate)}
        max={today}
        error={form.errorAt('birthDate')}
        value={form.values.birthDate ?? ''}
        onChange={(date) => form.change({ birthDate: date || null })}
      />
    </>
  );
}
