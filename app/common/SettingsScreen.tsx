import type { ReactNode } from 'react';
import { ZoneRow } from '../../components/accounts/ZoneRow';
import { PermissionRow } from '../../components/notices/PermissionRow';
import { SwitchRow } from '../../components/ui/ChoiceRows';
import { Segments } from '../../components/ui/Choices';
import { FormScreen } from '../../components/ui/Forms';
import { RowPanel, Section } from '../../components/ui/Panel';
import { useOwnSettingsForm } from '../../hooks/useAccountSettings';
import { useT } from '../../hooks/useT';
import { ownSettingsWords as words } from '../../i18n/accountSettings';
import { LANGUAGE_CHOICES, signInWords } from '../../i18n/signIn';

const APPEARANCES = ['dark', 'daylight', 'system'] as const;

export function SettingsScreen(): ReactNode {
  const t = useT();
  const form = useOwnSettingsForm();
  const themes = APPEARANCES.map((value) => ({ value, label: t(words[value]) }));
  return (
    <FormScreen title={t(words.title)} form={form}>
      <Section title={t(signInWords.language)}>
        <Segments label={t(signInWords.language)} options={LANGUAGE_CHOICES} {...form.bind('language')} />
      </Section>
      <Section title={t(words.theme)} hint={t(words.themeHint)}>
        <Segments label={t(words.theme)} options={themes} {...form.bind('appearance')} />
      </Section>
      <Section title={t(words.zone)} hint={t(words.zoneHint)}>
        <RowPanel>
          <ZoneRow {...form.bind('zone')} />
        </RowPanel>
      </Section>
      <Section title={t(words.notifications)} hint={t(words.notificationsHint)}>
        <RowPanel>
          <SwitchRow icon="mail-outline" title={t(words.notifyEmail)} {...form.bind('notifyEmail')} />
          <SwitchRow icon="notifications-outline" title={t(words.notifyPush)} {...form.bind('notifyPush')} />
          {form.values.notifyPush && <PermissionRow />}
        </RowPanel>
      </Section>
    </FormScreen>
  );
}
