import { totalOf } from '../../../domain/clubs';
import { byId, unique } from '../../../domain/lists';
import { paymentsIn } from '../../../domain/queries/billing';
import { coachMarks, coachSessions } from '../../../domain/queries/classes';
import { attendanceRegister, dayCountOf, isExportable, type DateRange } from '../../../domain/reports';
import { placeLabel } from '../../../domain/sessions';
import { dateOf, daySpan, timeOf } from '../../../domain/time';
import { attendanceWords } from '../../../i18n/attendance';
import { bookingWords, clubWords } from '../../../i18n/clubs';
import { common } from '../../../i18n/common';
import { exportWords, reportWords, sheetWords } from '../../../i18n/reports';
import { rosterNotices } from '../../../i18n/rosterNotices';
import { translator, type Translate } from '../../../i18n/translate';
import type { EncodedFile, Phrase, Span, Zone } from '../../../types/basics';
import type { HoursShare } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import { REPORT_LIMITS, type reportsCalls } from '../../../types/reports';
import { majorUnits } from '../../../utils/money';
import { billingSettingsOf } from '../billing/settings';
import { needOwnedClub } from '../clubs/access';
import { hoursAt } from '../clubs/bookings';
import type { Handler } from '../core/callable';
import type { Reader } from '../core/store';
import { spreadsheet, type SheetValue } from '../transfer/spreadsheet';

interface Table {
  title: Phrase;
  headers: Phrase[];
  rows: SheetValue[][];
}

const STATUS_NAMES = { ...attendanceWords, unmarked: sheetWords.unmarked, canceled: common.canceled };

function checkedSpan(range: DateRange, zone: Zone): Span {
  if (!isExportable(range)) throw refusal(exportWords, 'badPeriod', { days: REPORT_LIMITS.exportDays });
  return daySpan(range.from, dayCountOf(range), zone);
}

function fileOf(t: Translate, { from, to }: DateRange, { title, headers, rows }: Table): Promise<EncodedFile> {
  if (rows.length === 0) throw refusal(exportWords, 'nothingToExport');
  return spreadsheet(
    `${t(title)} ${from} ${to}`,
    headers.map((header) => t(header)),
    rows,
  );
}

async function playerNames(db: Reader, t: Translate, lines: { playerId: string }[]): Promise<(id: string) => string> {
  const players = byId(await db.getAll('players', unique(lines.map(({ playerId }) => playerId))));
  return (id) => players.get(id)?.name ?? t(rosterNotices.deletedPlayer);
}

export const exportAttendance: Handler<typeof reportsCalls.exportAttendance> = async (period, { me, db, now }) => {
  const t = translator(me.language);
  const { start, end } = checkedSpan(period, period.zone);
  const soFar = { start, end: Math.min(end, now) };
  const [sessions, marks] = await Promise.all([
    db.find(coachSessions(me.id, soFar)),
    db.find(coachMarks(me.id, soFar)),
  ]);
  const register = attendanceRegister(sessions, marks);
  const nameOf = await playerNames(db, t, register);
  return fileOf(t, period, {
    title: attendanceWords.title,
    headers: [
      sheetWords.date,
      sheetWords.time,
      sheetWords.class,
      sheetWords.place,
      clubWords.player,
      attendanceWords.title,
    ],
    rows: register.map(({ session, playerId, status }) => [
      { date: dateOf(session.start, period.zone) },
      timeOf(session.start, period.zone),
      session.title,
      placeLabel(session.place),
      nameOf(playerId),
      t(STATUS_NAMES[status]),
    ]),
  });
};

export const exportPayments: Handler<typeof reportsCalls.exportPayments> = async (period, { me, db }) => {
  const t = translator(me.language);
  // A payment has a date and no time, and the ledger orders it by the account's zone.
  const span = checkedSpan(period, me.zone);
  const [payments, { currency }] = await Promise.all([db.find(paymentsIn(me.id, span)), billingSettingsOf(db, me.id)]);
  const nameOf = await playerNames(db, t, payments);
  return fileOf(t, period, {
    title: exportWords.payments,
    headers: [sheetWords.date, clubWords.player, sheetWords.amount, sheetWords.currency, sheetWords.note],
    rows: payments.map(({ date, playerId, amount, note }) => [
      { date },
      nameOf(playerId),
      { decimal: majorUnits(amount, currency) },
      currency,
      note,
    ]),
  });
};

export const exportClubHours: Handler<typeof reportsCalls.exportClubHours> = async (period, { me, db }) => {
  const t = translator(me.language);
  const club = await needOwnedClub(db, period.clubId, me.id);
  const hours = await hoursAt(db, club, checkedSpan(period, period.zone));
  const total = totalOf(hours.coaches, t(reportWords.total));
  const figuresOf = ({ classes, minutes }: HoursShare): SheetValue[] => [classes, { decimal: minutes / 60 }];
  const rows = [
    ...[...hours.coaches, total].map((share) => [club.name, share.name, null, ...figuresOf(share)]),
    ...[...hours.courts, total].map((share) => [
      club.name,
      null,
      share.name || t(bookingWords.noCourt),
      ...figuresOf(share),
    ]),
  ];
  return fileOf(t, period, {
    title: bookingWords.hoursTitle,
    headers: [clubWords.club, clubWords.coach, clubWords.court, reportWords.classes, reportWords.hours],
    rows: total.classes > 0 ? rows : [],
  });
};
