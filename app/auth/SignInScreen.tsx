import type { ReactNode } from 'react';
import { FormFooter } from '../../components/ui/Forms';
import { Page } from '../../components/ui/Page';
import { TextBox } from '../../components/ui/TextBox';
import { Txt } from '../../components/ui/Txt';
import { useSignInForm } from '../../hooks/useSignInForm';
import { useT } from '../../hooks/useT';
import { signInWords } from '../../i18n/signIn';

export function SignInScreen(): ReactNode {
  const t = useT();
  const form = useSignInForm();
  return (
    <Page width="form">
      <Txt kind="display" tone="accent">
        Canasto
      </Txt>
      <TextBox
        label={t(signInWords.identifier)}
        {...form.bind('identifier')}
        autoCapitalize="none"
        autoComplete="username"
      />
      <TextBox
        label={t(signInWords.password)}
        {...form.bind('password')}
        secureTextEntry
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} submitLabel={t(signInWords.signIn)} />
    </Page>
  );
}
