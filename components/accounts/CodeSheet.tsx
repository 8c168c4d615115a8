import type { ReactNode } from 'react';
import { useAccountCode } from '../../hooks/useActivation';
import { useT } from '../../hooks/useT';
import { activationWords } from '../../i18n/activation';
import type { CodePurpose } from '../../types/accounts';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { CodeForm } from './CodeForm';

interface CodeSheetProps {
  title: string;
  purpose: CodePurpose;
  /** The number or address that the code goes to. */
  to: string;
  onVerified(): void;
  onClose(): void;
}

export function CodeSheet({ title, purpose, to, onVerified, onClose }: CodeSheetProps): ReactNode {
  const t = useT();
  const entry = useAccountCode(purpose, onVerified);
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt tone="muted">{t(activationWords.verifyBody, { to })}</Txt>
      <CodeForm entry={entry} />
    </Sheet>
  );
}
