import { useState, type ReactNode } from 'react';
import { previewOf, type Partner } from '../../domain/threads';
import type { Action } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useReportForm } from '../../hooks/useModeration';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { moderationWords as words, reportReasons } from '../../i18n/messages';
import { REPORT_REASONS, type Message } from '../../types/messages';
import { Button } from '../ui/Button';
import { CheckRow, SwitchRow } from '../ui/ChoiceRows';
import { PickOne } from '../ui/Choices';
import { FormSheet } from '../ui/Forms';
import { Labelled } from '../ui/Labelled';
import { RowPanel } from '../ui/Panel';
import { TextBox } from '../ui/TextBox';

const FIRST_OFFERED = 3;

interface ReportSheetProps {
  threadId: string;
  partner: Partner;
  /** The partner's, oldest first. */
  messages: Message[];
  block: Action;
  onClose(): void;
}

export function ReportSheet({ threadId, partner, messages, block, onClose }: ReportSheetProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const [offered, setOffered] = useState(FIRST_OFFERED);
  const form = useReportForm({ threadId, messageId: messages.at(-1)?.id ?? '' }, block, onClose);
  return (
    <FormSheet
      title={t(words.reportNamed, { name: partner.name })}
      form={form}
      submitLabel={t(words.sendReport)}
      onClose={onClose}
    >
      <PickOne
        label={t(common.reason)}
        options={REPORT_REASONS.map((value) => ({ value, label: t(reportReasons[value]) }))}
        {...form.bind('reason')}
      />
      <Labelled label={t(words.whichMessage)} hint={t(words.reportHint)}>
        <RowPanel role="radiogroup" aria-label={t(words.whichMessage)}>
          {messages
            .slice(-offered)
            .reverse()
            .map(({ id, text, sentAt }) => (
              <CheckRow
                key={id}
                single
                title={previewOf(text)}
                subtitle={format.dayTime(sentAt)}
                value={id === form.values.messageId}
                onChange={() => form.change({ messageId: id })}
              />
            ))}
        </RowPanel>
        {messages.length > offered && (
          <Button kind="link" label={t(common.showMore)} onPress={() => setOffered(offered * FIRST_OFFERED)} />
        )}
      </Labelled>
      <TextBox label={t(words.details)} {...form.bind('details')} />
      <RowPanel>
        <SwitchRow title={t(words.alsoBlock)} {...form.bind('alsoBlock')} />
      </RowPanel>
    </FormSheet>
  );
}
