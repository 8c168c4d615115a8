import type { ReactNode } from 'react';
import { askFirst } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useCourtForm } from '../../hooks/useClubForms';
import { useT } from '../../hooks/useT';
import { clubWords } from '../../i18n/clubs';
import { common } from '../../i18n/common';
import type { Club, Court } from '../../types/clubs';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/Forms';
import { TextBox } from '../ui/TextBox';

function RetireButton({ clubId, court, onDone }: { clubId: string; court: Court; onDone(): void }): ReactNode {
  const t = useT();
  const removal = useCall('removeCourt', { onDone });
  const reopening = useCall('reopenCourt', { onDone });
  const target = { clubId, courtId: court.id };

  async function remove(): Promise<void> {
    if (await askFirst({ title: court.name, body: t(clubWords.removeCourtBody), action: t(clubWords.removeCourt) }))
      await removal.run(target);
  }

  return court.retired ? (
    <Button label={t(clubWords.reopenCourt)} busy={reopening.busy} onPress={() => reopening.run(target)} />
  ) : (
    <Button kind="danger" label={t(clubWords.removeCourt)} busy={removal.busy} onPress={remove} />
  );
}

export function CourtSheet({ club, court, onClose }: { club: Club; court?: Court; onClose(): void }): ReactNode {
  const t = useT();
  const form = useCourtForm(club, court, onClose);
  return (
    <FormSheet title={t(court ? clubWords.editCourt : clubWords.addCourt)} form={form} onClose={onClose}>
      <TextBox label={t(common.name)} {...form.bind('name')} selectTextOnFocus onSubmitEditing={form.submit} />
      {court && <RetireButton clubId={club.id} court={court} onDone={onClose} />}
    </FormSheet>
  );
}
