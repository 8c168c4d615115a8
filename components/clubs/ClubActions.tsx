import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { bookingWords, clubWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';
import { Button } from '../ui/Button';
import { Line } from '../ui/Stack';
import { ClubInviteSheet } from './ClubSheets';

/** What a coach most often comes to a club for. */
export function ClubActions({ club, isOwner }: { club: Club; isOwner: boolean }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <Line wrap>
        <Button
          kind="lime"
          grow
          icon="grid-outline"
          label={t(bookingWords.grid)}
          onPress={() => navigation.navigate('CourtGrid', { clubId: club.id })}
        />
        {isOwner && (
          <Button grow icon="qr-code-outline" label={t(clubWords.invite)} onPress={() => setInviting(true)} />
        )}
      </Line>
      {inviting && <ClubInviteSheet club={club} onClose={() => setInviting(false)} />}
    </>
  );
}
