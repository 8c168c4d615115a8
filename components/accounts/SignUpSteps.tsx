import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDiscardGuard, useMayDiscard } from '../../hooks/useDiscardGuard';
import { themed } from '../../hooks/usePalette';
import { useAboutForm, useClaimCode, useLoginForm, type SignUpFlow } from '../../hooks/useSignUp';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { signInWords } from '../../i18n/signIn';
import { accountRoleHints, accountRoleNames, signUpWords as words } from '../../i18n/signUp';
import { corner } from '../../theme/tokens';
import { ROLES } from '../../types/basics';
import { Button } from '../ui/Button';
import { FormFooter } from '../ui/Forms';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { ApplicantFields } from './ApplicantFields';
import { CodeForm } from './CodeForm';
import { EmailBox, NewUsernameBox, PasswordBox } from './CredentialBoxes';
import { EntrancePage, type EntrancePageProps } from './EntrancePage';
import { OperatorLinks } from './OperatorLinks';

const STEPS = [1, 2, 3];
const ROLE_ICONS = { coach: 'clipboard-outline', player: 'tennisball-outline' } as const;
const TO_SIGN_IN = StackActions.popToTop();

function StepPage({ step, ...page }: Omit<EntrancePageProps, 'onBack' | 'progress'> & { step: number }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const progress = (
    <>
      <Line gap="xs" grow aria-hidden>
        {STEPS.map((each) => (
          <View key={each} style={[styles.bar, each <= step && styles.reached]} />
        ))}
      </Line>
      <Txt kind="secondary">{t(words.step, { step, steps: STEPS.length })}</Txt>
    </>
  );
  return <EntrancePage {...page} progress={progress} onBack={navigation.goBack} />;
}

/** Makes every kind of Back lead to the step before, and a reload ask first. */
function useStepBack(back: () => void): void {
  const navigation = useNavigation();
  useMayDiscard(true);
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === TO_SIGN_IN.type ? navigation.dispatch(action) : back(),
  );
}

export function RoleStep({ values, go }: SignUpFlow): ReactNode {
  const t = useT();
  useDiscardGuard(values.name !== '');
  return (
    <StepPage step={1} title={t(words.roleTitle)}>
      {ROLES.map((role) => (
        <Tap
          key={role}
          onPress={() =>
            go('about', { ...values, role, guardianEmail: role === values.role ? values.guardianEmail : '' })
          }
        >
          <Panel>
            <Line gap="l">
              <Icon name={ROLE_ICONS[role]} size={32} tone="accent" />
              <Column gap="xs" grow>
                <Txt kind="title">{t(accountRoleNames[role])}</Txt>
                <Txt kind="secondary">{t(accountRoleHints[role])}</Txt>
              </Column>
              <Icon name="chevron-forward" tone="muted" />
            </Line>
          </Panel>
        </Tap>
      ))}
    </StepPage>
  );
}

export function AboutStep(flow: SignUpFlow): ReactNode {
  const t = useT();
  const form = useAboutForm(flow);
  useStepBack(() => flow.go('role', form.values));
  return (
    <StepPage step={2} title={t(words.aboutTitle)}>
      <ApplicantFields form={form} />
      <FormFooter form={form} submitLabel={t(common.continue)} />
    </StepPage>
  );
}

export function LoginStep(flow: SignUpFlow): ReactNode {
  const t = useT();
  const form = useLoginForm(flow);
  useStepBack(() => flow.go('about', form.values));
  return (
    <StepPage step={3} title={t(words.loginTitle)}>
      <NewUsernameBox {...form.bind('username')} />
      <EmailBox {...form.bind('email')} />
      <PasswordBox isNew {...form.bind('password')} onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={t(words.create)} />
      <OperatorLinks pages={['termsUrl', 'privacyUrl']} lead={t(words.agreement)} />
    </StepPage>
  );
}

export function ClaimStep({ values, go }: SignUpFlow): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const entry = useClaimCode(values);
  useStepBack(() => go('login', values));
  return (
    <StepPage step={3} title={t(words.inUseTitle)} body={t(words.inUseBody, { email: values.email })}>
      <CodeForm entry={entry} />
      <Button kind="link" label={t(signInWords.backToSignIn)} onPress={() => navigation.dispatch(TO_SIGN_IN)} />
    </StepPage>
  );
}

const useStyles = themed((palette) => ({
  bar: { flex: 1, height: 4, borderRadius: corner.pill, backgroundColor: palette.border },
  reached: { backgroundColor: palette.accent },
}));
