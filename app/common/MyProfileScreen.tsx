import type { ReactNode } from 'react';
import { EmailRow } from '../../components/accounts/EmailRow';
import { OwnPortrait } from '../../components/accounts/OwnPortrait';
import { PhoneConfirmation } from '../../components/accounts/PhoneConfirmation';
import { PickOne } from '../../components/ui/Choices';
import { FormScreen } from '../../components/ui/Forms';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { TextBox } from '../../components/ui/TextBox';
import { useMe } from '../../context/account';
import { useOwnProfileForm } from '../../hooks/useAccountSettings';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { ownProfileWords as words } from '../../i18n/accountSettings';
import { common, menuGroups, sideNames } from '../../i18n/common';
import { signUpWords } from '../../i18n/signUp';
import { SIDES } from '../../types/basics';

export function MyProfileScreen(): ReactNode {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const form = useOwnProfileForm();
  const sides = [...SIDES, null].map((value) => ({ value, label: t(value ? sideNames[value] : words.noSide) }));
  return (
    <FormScreen title={t(words.title)} form={form}>
      <OwnPortrait />
      <TextBox label={t(common.name)} {...form.bind('name')} autoComplete="name" autoCapitalize="words" />
      <TextBox
        label={t(words.phone)}
        hint={t(words.phoneHint)}
        {...form.bind('phone')}
        inputMode="tel"
        autoComplete="tel"
        trailing={form.values.phone.trim() === me.phone && <PhoneConfirmation />}
      />
      <PickOne label={t(words.side)} options={sides} {...form.bind('side')} />
      <Section title={t(menuGroups.account)}>
        <RowPanel>
          <EmailRow />
          <Row icon="gift-outline" title={t(signUpWords.birthDate)} subtitle={format.date(me.birthDate)} />
          {me.guardianEmail ? (
            <Row icon="people-outline" title={t(signUpWords.guardianEmail)} subtitle={me.guardianEmail} />
          ) : null}
        </RowPanel>
      </Section>
    </FormScreen>
  );
}
