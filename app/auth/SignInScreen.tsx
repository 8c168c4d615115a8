import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { EmailBox, PasswordBox } from '../../components/accounts/CredentialBoxes';
import { EntranceFrame, LinkLine } from '../../components/accounts/EntrancePage';
import { WelcomePoster } from '../../components/accounts/WelcomePoster';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Choices';
import { FormFooter } from '../../components/ui/Forms';
import { Note } from '../../components/ui/Note';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import type { SIGNED_OUT_PATHS } from '../../domain/appPaths';
import { useDeviceLanguage, useIsInvited, useSignInForm } from '../../hooks/useSignInForm';
import { useReopenedSignUp } from '../../hooks/useSignUp';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { LANGUAGE_CHOICES, signInWords as words } from '../../i18n/signIn';
import { signUpWords } from '../../i18n/signUp';

export function SignInScreen(): ReactNode {
  const t = useT();
  const wide = useWide();
  const navigation = useNavigation<NavigationProp<Record<keyof typeof SIGNED_OUT_PATHS, undefined>>>();
  const form = useSignInForm();
  const language = useDeviceLanguage();
  const isInvited = useIsInvited();
  const password = useRef<TextInput>(null);
  const reopened = useReopenedSignUp();

  useEffect(() => {
    if (reopened) navigation.navigate('SignUp');
  }, [reopened, navigation]);

  return (
    <EntranceFrame>
      {wide ? (
        <Txt kind="display" role="heading" aria-level={1}>
          {t(words.welcome)}
        </Txt>
      ) : (
        <WelcomePoster />
      )}
      {isInvited && <Note tone="success" icon="mail-open-outline" text={t(words.invited)} />}
      <EmailBox
        label={t(words.identifier)}
        {...form.bind('identifier')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordBox ref={password} {...form.bind('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Column gap="s">
        <FormFooter form={form} submitLabel={t(words.signIn)} />
        <Button kind="outline" label={t(signUpWords.signUp)} onPress={() => navigation.navigate('SignUp')} />
        <LinkLine>
          <Button kind="link" label={t(words.forgotPassword)} onPress={() => navigation.navigate('ForgotPassword')} />
          <Button kind="link" label={t(words.forgotUsername)} onPress={() => navigation.navigate('ForgotUsername')} />
        </LinkLine>
      </Column>
      <Segments label={t(words.language)} options={LANGUAGE_CHOICES} {...language} />
    </EntranceFrame>
  );
}
