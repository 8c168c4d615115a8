import type { ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { sharingWords as words } from '../../i18n/sharing';
import type { Evaluation, ShareParts } from '../../types/evaluations';
import { Button } from '../ui/Button';
import { FailureNote } from '../ui/Note';
import { Line } from '../ui/Stack';

interface ShareFooterProps {
  evaluation: Evaluation;
  parts: ShareParts;
  /** The player's. */
  name: string;
  canSend: boolean;
}

export function ShareFooter({
  evaluation: { id: evaluationId, share },
  parts,
  name,
  canSend,
}: ShareFooterProps): ReactNode {
  const t = useT();
  const sending = useCall('shareEvaluation', { inline: true, onDone: () => toast(t(words.sent, { name })) });
  const stopping = useCall('stopSharingEvaluation', { inline: true, onDone: () => toast(t(words.stopped, { name })) });
  return (
    <>
      <FailureNote failure={stopping.failure ?? sending.failure} />
      <Line>
        {share && (
          <Button
            grow
            kind="danger"
            label={t(words.stop)}
            busy={stopping.busy}
            onPress={() => stopping.run({ evaluationId })}
          />
        )}
        <Button
          grow
          kind="lime"
          label={t(share ? words.sendAgain : common.send)}
          busy={sending.busy}
          disabled={!canSend}
          onPress={() => sending.run({ evaluationId, parts })}
        />
      </Line>
    </>
  );
}
