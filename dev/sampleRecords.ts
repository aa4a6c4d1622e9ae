import { listCountdownTypes } from '../src/domain/countdown/types';
import { addDaysToDate, toLocalDate } from '../src/domain/localDate';
import { DEFAULT_RADIUS_M, type Countdown, type Reminder } from '../src/domain/records';
import type { SeedRecords } from './seedStorage';

const HABIT_USE_COUNTS: Record<string, number> = { tea: 9, focus: 5, nap: 2 };

/** A typical week, placed around `now`. */
export function buildSampleRecords(now: Date): SeedRecords {
  const inDays = (dayCount: number): string => addDaysToDate(toLocalDate(now), dayCount);
  const secondsAgo = (seconds: number): string => new Date(now.getTime() - seconds * 1000).toISOString();

  function buildCountdown(typeId: string, label: string, durationSec: number, elapsedSec: number): Countdown {
    const startedAt = secondsAgo(elapsedSec);
    return {
      id: `sample-${typeId}`,
      typeId,
      label,
      durationSec,
      state: 'running',
      startedAt,
      createdAt: startedAt,
    };
  }

  function buildReminder(id: string, fields: Pick<Reminder, 'title' | 'date'> & Partial<Reminder>): Reminder {
    return {
      id: `sample-${id}`,
      allDay: !fields.time,
      category: 'general',
      repeat: 'none',
      done: false,
      ...fields,
    };
  }

  return {
    countdowns: [
      buildCountdown('tea', 'Tea', 180, 46),
      { ...buildCountdown('laundry', 'Laundry', 3600, 1400), state: 'paused', pausedRemainingSec: 2285 },
      { ...buildCountdown('focus', 'Focus', 1500, 4500), state: 'finished', finishedAt: secondsAgo(3000) },
    ],
    countdownTypes: [
      ...listCountdownTypes([]).map((type) => ({ ...type, useCount: HABIT_USE_COUNTS[type.id] ?? 0 })),
      {
        id: 'sample-eggs',
        name: 'Soft eggs',
        emoji: '🥚',
        quickDurationsSec: [360, 420],
        builtIn: false,
        useCount: 1,
      },
    ],
    reminders: [
      buildReminder('gas', { title: 'Gas bill · £84.20', date: inDays(-1), category: 'bill' }),
      buildReminder('amoxicillin', {
        title: 'Amoxicillin 500 mg',
        date: inDays(0),
        time: '14:00',
        category: 'medicine',
        repeat: 'daily',
        repeatUntil: inDays(6),
      }),
      buildReminder('flight', {
        title: 'BA 432 London to Amsterdam',
        date: inDays(2),
        time: '08:35',
        category: 'travel',
        placeName: 'Heathrow Terminal 5',
        note: 'Seat 14A · Gate B32',
      }),
      buildReminder('milk', { title: 'Milk: use by', date: inDays(4), category: 'food' }),
      buildReminder('dentist', { title: 'Dentist', date: inDays(12), time: '16:30' }),
      buildReminder('books', {
        title: 'Return library books',
        date: inDays(-2),
        done: true,
        doneAt: secondsAgo(172_800),
      }),
    ],
    places: [
      {
        id: 'sample-pharmacy',
        name: 'Elm Pharmacy',
        hours: 'Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed',
        features: 'Flu jabs, step-free access',
        lat: 51.52,
        lng: -0.1,
        radiusM: DEFAULT_RADIUS_M,
      },
      {
        id: 'sample-library',
        name: 'City Library',
        hours: 'Thu–Sun 10:00–17:00',
        features: 'Wi-Fi',
        radiusM: DEFAULT_RADIUS_M,
      },
    ],
    pickups: [
      {
        id: 'sample-locker',
        carrier: 'SF Express',
        code: 'A-4821',
        pointName: 'Locker 12, Elm Street',
        lat: 51.53,
        lng: -0.11,
        status: 'pending',
        createdAt: secondsAgo(86_400),
      },
      {
        id: 'sample-shop',
        carrier: 'InPost',
        code: '730 915',
        pointName: 'Corner Shop, Mill Road',
        status: 'pending',
        createdAt: secondsAgo(7200),
      },
    ],
  };
}
