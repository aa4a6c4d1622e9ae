import type { Countdown } from '../records';

/** Running and paused countdowns both count towards the limit on timers. */
export function isActive(countdown: Countdown): boolean {
  return countdown.state === 'running' || countdown.state === 'paused';
}

function getStartMs(countdown: Countdown): number {
  return Date.parse(countdown.startedAt ?? countdown.createdAt);
}

/** The instant at which a running countdown reaches zero. */
export function getEndInstant(countdown: Countdown): Date {
  return new Date(getStartMs(countdown) + countdown.durationSec * 1000);
}

/** Rounds up, so that zero shows only when the time is over. */
export function getRemainingSec(countdown: Countdown, now: Date): number {
  if (countdown.state !== 'running') return countdown.pausedRemainingSec ?? 0;
  const remainingSec = Math.ceil((getEndInstant(countdown).getTime() - now.getTime()) / 1000);
  return Math.min(countdown.durationSec, Math.max(0, remainingSec));
}

function runWithRemainingSec(countdown: Countdown, remainingSec: number, now: Date): Countdown {
  const elapsedMs = (countdown.durationSec - remainingSec) * 1000;
  const startedAt = new Date(now.getTime() - elapsedMs).toISOString();
  return { ...countdown, state: 'running', startedAt, pausedRemainingSec: undefined, finishedAt: undefined };
}

/** A countdown that has reached zero is left running, for `settleCountdown` to finish. */
export function pauseCountdown(countdown: Countdown, now: Date): Countdown {
  const remainingSec = getRemainingSec(countdown, now);
  if (countdown.state !== 'running' || remainingSec === 0) return countdown;
  return { ...countdown, state: 'paused', pausedRemainingSec: remainingSec };
}

export function resumeCountdown(countdown: Countdown, now: Date): Countdown {
  if (countdown.state !== 'paused') return countdown;
  return runWithRemainingSec(countdown, getRemainingSec(countdown, now), now);
}

export function restartCountdown(countdown: Countdown, now: Date): Countdown {
  return runWithRemainingSec(countdown, countdown.durationSec, now);
}

export function endCountdown(countdown: Countdown, now: Date): Countdown {
  if (!isActive(countdown)) return countdown;
  return { ...countdown, state: 'ended', pausedRemainingSec: undefined, finishedAt: now.toISOString() };
}

/** Keeps the elapsed time. A paused countdown keeps at least one second, so that it can be resumed. */
export function changeDuration(countdown: Countdown, durationSec: number): Countdown {
  if (countdown.pausedRemainingSec === undefined) return { ...countdown, durationSec };
  const elapsedSec = countdown.durationSec - countdown.pausedRemainingSec;
  return { ...countdown, durationSec, pausedRemainingSec: Math.max(1, durationSec - elapsedSec) };
}

/** Applies the passing of time. Returns the same object when nothing changes. */
export function settleCountdown(countdown: Countdown, now: Date): Countdown {
  if (countdown.state !== 'running') return countdown;
  // The clock was set back. Without a new start, the countdown would stand still until the clock caught up.
  if (getStartMs(countdown) > now.getTime()) return restartCountdown(countdown, now);
  if (getRemainingSec(countdown, now) > 0) return countdown;
  return { ...countdown, state: 'finished', finishedAt: getEndInstant(countdown).toISOString() };
}
