import type { ReactNode } from 'react';
import { NoticeRow } from '../../components/notices/NoticeRow';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { grouped } from '../../domain/lists';
import { dateOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useInbox } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { noticeWords as words } from '../../i18n/notices';
import type { Notice } from '../../types/notices';

export function NoticesScreen(): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const notices = useInbox();

  const renderDays = (all: Notice[]): ReactNode =>
    [...grouped(all, ({ createdAt }) => dateOf(createdAt, format.zone))].map(([date, ofDay]) => (
      <Section key={date} title={format.nearDay(ofDay[0]?.createdAt ?? now, now)}>
        <RowPanel>
          {ofDay.map((notice) => (
            <NoticeRow key={notice.id} notice={notice} />
          ))}
        </RowPanel>
      </Section>
    ));

  return (
    <Screen title={t(words.title)} width="form">
      <Loaded live={notices}>
        {(all) =>
          all.length > 0 ? (
            renderDays(all)
          ) : (
            <Blank icon="notifications-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)} />
          )
        }
      </Loaded>
      {notices.showMore && <Button label={t(common.showMore)} onPress={notices.showMore} />}
    </Screen>
  );
}
