import type { ReactNode } from 'react';
import { CancellationPreview } from '../../components/closures/CancellationPreview';
import { RangeFields } from '../../components/closures/RangeFields';
import { ReasonField } from '../../components/closures/ReasonField';
import { PickOne } from '../../components/ui/Choices';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { Section } from '../../components/ui/Panel';
import { askFirst, toast } from '../../context/feedback';
import { useLeave } from '../../context/pane';
import { closableSpan } from '../../domain/closures';
import { useClassesToCancel, useClosureForm } from '../../hooks/useClosures';
import { useCoachedClubs } from '../../hooks/useClubs';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { closureWords as words } from '../../i18n/closures';
import { common } from '../../i18n/common';
import { rangeLabel } from '../../utils/rangeLabel';

export function CloseDatesScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const leave = useLeave();
  const { data: clubs = [] } = useCoachedClubs();
  const form = useClosureForm((canceled) => {
    toast(t(words.done, canceled));
    leave();
  });
  const span = closableSpan(form.values, format.zone);
  const classes = useClassesToCancel(span, form.values.clubId);
  const count = classes.data?.length;
  const action = t(words.submit, { count: count ?? 0 });

  async function submit(): Promise<void> {
    const question = { body: t(words.confirmBody), action, dismiss: t(common.back) };
    if (!span || count === 0 || (await askFirst({ ...question, title: rangeLabel(span, format) }))) form.submit();
  }

  return (
    <FormScreen
      title={t(words.closeDates)}
      form={{ ...form, submit }}
      submitLabel={action}
      destructive={Boolean(count)}
    >
      <RangeFields form={form} />
      {clubs.length > 0 && (
        <PickOne
          label={t(words.where)}
          options={[
            { value: null, label: t(words.everywhere) },
            ...clubs.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.bind('clubId')}
        />
      )}
      <ReasonField {...form.bind('reason')} />
      {span && (
        <Section title={t(words.preview)} hint={t(words.closedHint)}>
          <Loaded live={classes} compact>
            {(sessions) => <CancellationPreview sessions={sessions} />}
          </Loaded>
        </Section>
      )}
    </FormScreen>
  );
}
