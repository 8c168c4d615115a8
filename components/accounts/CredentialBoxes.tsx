import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { signInWords } from '../../i18n/signIn';
import { signUpWords } from '../../i18n/signUp';
import { PASSWORD_LENGTH } from '../../types/signUp';
import { Button } from '../ui/Button';
import { TextBox, type TextBoxProps } from '../ui/TextBox';

type BoxProps = Omit<TextBoxProps, 'label'> & { label?: string };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailBox(box: BoxProps): ReactNode {
  const t = useT();
  return <TextBox label={t(signInWords.email)} inputMode="email" autoComplete="email" {...AS_TYPED} {...box} />;
}

export function NewUsernameBox(box: BoxProps): ReactNode {
  const t = useT();
  return (
    <TextBox
      label={t(signUpWords.username)}
      hint={t(signUpWords.usernameHint)}
      autoComplete="username"
      {...AS_TYPED}
      {...box}
    />
  );
}

/** With `isNew`, it states the rule and lets the device suggest a password. */
export function PasswordBox({ isNew, ...box }: BoxProps & { isNew?: boolean }): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(false);
  return (
    <TextBox
      label={t(signInWords.password)}
      hint={isNew ? t(signUpWords.passwordHint, PASSWORD_LENGTH) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!shown}
      trailing={
        <Button kind="link" label={t(shown ? signInWords.hide : signInWords.show)} onPress={() => setShown(!shown)} />
      }
      {...AS_TYPED}
      {...box}
    />
  );
}
