import type { ReactNode } from 'react';
import { AboutStep, ClaimStep, LoginStep, RoleStep } from '../../components/accounts/SignUpSteps';
import { useSignUpFlow } from '../../hooks/useSignUp';

const STEPS = { role: RoleStep, about: AboutStep, login: LoginStep, claim: ClaimStep };

export function SignUpScreen(): ReactNode {
  const flow = useSignUpFlow();
  const Step = STEPS[flow.step];
  return <Step {...flow} />;
}
