import type { ReactNode } from 'react';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { clubWords } from '../../i18n/clubs';
import type { ClubPreview } from '../../types/clubs';
import { dotted } from '../../utils/labels';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function ClubHeading({
  name,
  courtCount,
  coachCount,
}: Pick<ClubPreview, 'name' | 'courtCount' | 'coachCount'>): ReactNode {
  const t = useT();
  const { accent } = usePalette();
  return (
    <Line gap="m">
      <Portrait name={name} ring={accent} diameter={64} />
      <Column gap="none" grow>
        <Txt kind="title">{name}</Txt>
        <Txt kind="secondary">
          {dotted(t(clubWords.courtCount, { count: courtCount }), t(clubWords.coachCount, { count: coachCount }))}
        </Txt>
      </Column>
    </Line>
  );
}
