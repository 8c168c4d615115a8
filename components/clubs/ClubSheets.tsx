import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useClubNameForm, useNewClubForm } from '../../hooks/useClubForms';
import { useT } from '../../hooks/useT';
import { clubWords, memberWords } from '../../i18n/clubs';
import { common } from '../../i18n/common';
import { CLUB_LIMITS, type Club } from '../../types/clubs';
import { JoinLinkPanel } from '../roster/JoinLinkPanel';
import { FormSheet } from '../ui/Forms';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { StepperRow } from '../ui/Stepper';
import { TextBox } from '../ui/TextBox';

interface ClubSheetProps {
  club: Club;
  onClose(): void;
}

export function NewClubSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const form = useNewClubForm((clubId) => {
    onClose();
    navigation.navigate('Club', { clubId });
  });
  return (
    <FormSheet title={t(clubWords.create)} form={form} onClose={onClose}>
      <TextBox label={t(common.name)} {...form.bind('name')} autoFocus autoCapitalize="words" />
      <RowPanel>
        <StepperRow title={t(clubWords.courts)} min={0} max={CLUB_LIMITS.courts} {...form.bind('courtCount')} />
      </RowPanel>
    </FormSheet>
  );
}

export function RenameClubSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const t = useT();
  const form = useClubNameForm(club, onClose);
  return (
    <FormSheet title={t(clubWords.rename)} form={form} onClose={onClose}>
      <TextBox label={t(common.name)} {...form.bind('name')} autoFocus onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

export function ClubInviteSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const t = useT();
  return (
    <Sheet title={t(clubWords.inviteTo, { name: club.name })} onClose={onClose}>
      <JoinLinkPanel clubId={club.id} />
      <Note text={t(memberWords.inviteHint)} />
    </Sheet>
  );
}
