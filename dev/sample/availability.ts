import { newClassWish, newRequest, spotWish, type Wish } from '../../domain/classRequests';
import { addDays, daySpan, instantAt, weekStartOf } from '../../domain/time';
import type { ClassRequest } from '../../types/availability';
import { HOUR, type Instant, type WallTime, type Weekday } from '../../types/basics';
import type { Academy } from './academy';

const on = (weekdays: Weekday[], ...times: string[]): string[] =>
  weekdays.flatMap((weekday) => times.map((time) => `${weekday} ${time}`));

const WORKING_HOURS = {
  carla: [...on([1, 2, 3, 4, 5], '09:00-15:00', '16:00-22:00'), ...on([6], '09:00-14:00')],
  marcos: on([2, 4, 6], '10:00-20:00'),
};

const USUALLY_FREE = {
  ana: [...on([1, 2, 4], '17:00-22:00'), ...on([6], '09:00-14:00')],
  joao: [...on([1, 2, 3, 4], '19:00-23:00'), ...on([6, 7], '10:00-13:00')],
  ines: on([1, 2, 3, 4, 5, 6, 7], '11:00-15:00', '18:00-21:00'),
};

function addRequests(academy: Academy): void {
  const nextWeek = (weekday: Weekday, time: WallTime): Instant =>
    instantAt(addDays(weekStartOf(academy.today, 1), 6 + weekday), time, academy.zone);
  const add = (name: string, player: string, wish: Wish, more: Partial<ClassRequest> = {}): void => {
    const basics = {
      id: academy.id(name),
      coachName: academy.get('users', 'carla').name,
      updatedAt: academy.now - HOUR,
    };
    academy.add('classRequests', newRequest(academy.get('players', player), { ...basics, ...wish, ...more }));
  };
  const suggested = nextWeek(4, '14:00');

  add('request-new', 'player-1', newClassWish(nextWeek(3, '14:00'), 60), {
    note: 'I have a tournament soon and would like to work on my smash.',
  });
  add('request-spot', 'player-5', spotWish(academy.get('sessions', 'class-next')));
  add('request-countered', 'player-0', newClassWish(nextWeek(4, '13:00'), 60), {
    status: 'countered',
    counterStart: suggested,
    start: suggested,
  });
  add('request-withdrawn', 'player-2', newClassWish(nextWeek(5, '13:30'), 90), { status: 'withdrawn' });
}

export function addAvailability(academy: Academy): void {
  const { zone, today } = academy;
  for (const [name, ranges] of Object.entries(WORKING_HOURS))
    academy.add('workingHours', { id: academy.id(name), zone, ranges });
  for (const [name, ranges] of Object.entries(USUALLY_FREE))
    academy.add('availability', { id: academy.id(name), zone, ranges });
  const weekend = daySpan(addDays(weekStartOf(today, 1), 18), 3, zone);
  academy.add('unavailable', { id: academy.id('ana-away'), userId: academy.id('ana'), ...weekend });
  addRequests(academy);
}
