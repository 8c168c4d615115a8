import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeEntry } from '../../hooks/useCodeEntry';
import { useT } from '../../hooks/useT';
import { codeWords as words } from '../../i18n/signUp';
import { Button } from '../ui/Button';
import { FailureNote } from '../ui/Note';
import { Column } from '../ui/Stack';
import { TextBox } from '../ui/TextBox';
import { Txt } from '../ui/Txt';

/** 9:05 */
function minutesAndSeconds(span: number): string {
  const seconds = Math.ceil(span / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A timer, not an alert: a screen reader would read an alert out every second. */
function Countdown({ times, sending }: Pick<CodeEntry, 'times' | 'sending'>): ReactNode {
  const t = useT();
  if (sending) return <Txt kind="secondary">{t(words.sending)}</Txt>;
  if (!times) return null;
  const { lockedFor, expiresIn } = times;
  const phrase = lockedFor ? words.lockedFor : expiresIn ? words.expiresIn : words.expired;
  return (
    <Txt kind="secondary" role="timer" tone={lockedFor ? 'danger' : 'muted'} style={styles.steady}>
      {t(phrase, { time: minutesAndSeconds(lockedFor || expiresIn) })}
    </Txt>
  );
}

/** One field rather than six, so that pasting, autofill and screen readers work as they do anywhere. */
export function CodeForm({ entry }: { entry: CodeEntry }): ReactNode {
  const t = useT();
  const locked = Boolean(entry.times?.lockedFor);
  return (
    <Column gap="l">
      <Column gap="s">
        <TextBox
          label={t(words.label)}
          {...entry.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectTextOnFocus
          readOnly={locked}
          onSubmitEditing={entry.submit}
          style={[styles.digits, styles.steady]}
        />
        <Countdown times={entry.times} sending={entry.sending} />
      </Column>
      <FailureNote failure={entry.failure} />
      <Column gap="s">
        <Button kind="lime" label={t(words.verify)} busy={entry.checking} disabled={locked} onPress={entry.submit} />
        <Button label={t(words.resend)} busy={entry.sending} disabled={locked} onPress={entry.resend} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  digits: { minHeight: 64, fontSize: 30, fontWeight: '800', letterSpacing: 10, textAlign: 'center' },
  steady: { fontVariant: ['tabular-nums'] },
});
