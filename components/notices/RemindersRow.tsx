import { useState, type ReactNode } from 'react';
import { useReminderLead } from '../../hooks/useNotices';
import { useT } from '../../hooks/useT';
import { reminderWords as words } from '../../i18n/notices';
import { REMINDER_HOURS } from '../../types/notices';
import { CheckRow } from '../ui/ChoiceRows';
import { Loaded } from '../ui/Loaded';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

export function RemindersRow(): ReactNode {
  const t = useT();
  const { leadHours, choose } = useReminderLead();
  const [isOpen, setOpen] = useState(false);
  const label = (count: number): string => t(words.lead, { count });
  return (
    <>
      <Row
        icon="alarm-outline"
        title={t(words.title)}
        value={leadHours.data === undefined ? undefined : label(leadHours.data)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(words.title)} onClose={() => setOpen(false)}>
          <Loaded live={leadHours} compact>
            {(chosen) => (
              <RowPanel role="radiogroup" aria-label={t(words.title)}>
                {[0, ...REMINDER_HOURS].map((hours) => (
                  <CheckRow
                    key={hours}
                    single
                    title={label(hours)}
                    value={hours === chosen}
                    onChange={async () => (await choose.run(hours)) && setOpen(false)}
                  />
                ))}
              </RowPanel>
            )}
          </Loaded>
          <Txt kind="caption">{t(words.hint)}</Txt>
        </Sheet>
      )}
    </>
  );
}
