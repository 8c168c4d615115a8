import type { ReactNode } from 'react';
import { useCancelClassForm } from '../../hooks/useClassForms';
import { useFormat } from '../../hooks/useFormat';
import { useScopeOptions } from '../../hooks/useSeriesQuestions';
import { useT } from '../../hooks/useT';
import { classWords as words } from '../../i18n/classDetail';
import { common } from '../../i18n/common';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { PickOne } from '../ui/Choices';
import { FormSheet } from '../ui/Forms';
import { TextBox } from '../ui/TextBox';
import { Txt } from '../ui/Txt';

export function CancelClassSheet({ session, onClose }: { session: Session; onClose(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const scopes = useScopeOptions();
  const form = useCancelClassForm(session, onClose);
  const endsSeries = form.values.scope === 'future';
  return (
    <FormSheet
      title={t(words.cancel)}
      form={form}
      destructive
      submitLabel={t(endsSeries ? words.cancelFuture : words.cancel)}
      onClose={onClose}
    >
      <Txt tone="muted">{dotted(session.title, format.dayTime(session.start))}</Txt>
      {session.seriesId !== null && (
        <PickOne
          label={t(words.cancelWhich)}
          hint={endsSeries ? t(words.cancelFutureHint) : undefined}
          options={scopes}
          {...form.bind('scope')}
        />
      )}
      <TextBox label={t(common.reason)} hint={t(words.reasonHint)} multiline {...form.bind('reason')} />
    </FormSheet>
  );
}
