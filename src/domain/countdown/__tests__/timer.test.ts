import fc from 'fast-check';
import { buildCountdown } from '../../../../test/buildRecords';
import { setTimeZone } from '../../../../test/timeZones';
import { countdownSchema } from '../../records';
import {
  changeDuration,
  endCountdown,
  getRemainingSec,
  pauseCountdown,
  restartCountdown,
  resumeCountdown,
  settleCountdown,
} from '../timer';

const START = new Date('2027-03-10T10:00:00Z');
const after = (seconds) => new Date(START.getTime() + seconds * 1000);
const running = buildCountdown({ durationSec: 600, startedAt: START.toISOString() });

describe('getRemainingSec', () => {
  it('leaves 360 s of 600 s after 240 s', () => {
    expect(getRemainingSec(running, after(240))).toBe(360);
  });

  it('never exceeds the duration when the clock is set back a day', () => {
    expect(getRemainingSec(running, after(-86_400))).toBe(600);
  });

  it.each(['America/New_York', 'Europe/London', 'Asia/Shanghai'])('is the same in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(getRemainingSec(running, after(240))).toBe(360);
  });

  it('rounds a part of a second up', () => {
    expect(getRemainingSec(running, after(599.1))).toBe(1);
  });
});

describe('settleCountdown', () => {
  it('finishes a countdown at its real end time', () => {
    expect(settleCountdown(running, after(2100))).toMatchObject({
      state: 'finished',
      finishedAt: after(600).toISOString(),
    });
  });

  it('keeps counting after the clock is set back', () => {
    const settled = settleCountdown(running, after(-86_400));

    expect(getRemainingSec(settled, after(-86_400 + 10))).toBe(590);
  });

  it('returns the same object while time remains', () => {
    expect(settleCountdown(running, after(599))).toBe(running);
  });
});

describe('transitions', () => {
  it('resumes with startedAt moved by the length of the pause', () => {
    const resumed = resumeCountdown(pauseCountdown(running, after(100)), after(160));

    expect(resumed.startedAt).toBe(after(60).toISOString());
  });

  it('does not pause at zero', () => {
    expect(pauseCountdown(running, after(600)).state).toBe('running');
  });

  it('keeps the elapsed time when the duration of a paused countdown changes', () => {
    expect(changeDuration(pauseCountdown(running, after(100)), 900).pausedRemainingSec).toBe(800);
  });
});

describe('any sequence of transitions', () => {
  const transitions = [pauseCountdown, resumeCountdown, restartCountdown, endCountdown, settleCountdown];
  const steps = fc.array(fc.tuple(fc.constantFrom(...transitions), fc.integer({ min: 0, max: 400_000 })), {
    maxLength: 20,
  });

  function checkEachStep(assertStep) {
    const property = fc.property(steps, (sequence) => {
      let countdown = running;
      let now = START;
      for (const [transition, delayMs] of sequence) {
        now = new Date(now.getTime() + delayMs);
        const next = transition(countdown, now);
        assertStep({ transition, previous: countdown, next, now });
        countdown = next;
      }
    });
    fc.assert(property, { seed: 20270310, numRuns: 200 });
  }

  it('gives a record that storage accepts', () => {
    checkEachStep(({ next }) => expect(countdownSchema.safeParse(next).success).toBe(true));
  });

  it('changes the remaining time only by Restart and End', () => {
    checkEachStep(({ transition, previous, next, now }) => {
      const resetValues = new Map([
        [restartCountdown, 600],
        [endCountdown, 0],
      ]);
      expect(getRemainingSec(next, now)).toBe(resetValues.get(transition) ?? getRemainingSec(previous, now));
    });
  });

  it('has finishedAt exactly when the countdown is over', () => {
    checkEachStep(({ next }) =>
      expect(next.finishedAt !== undefined).toBe(['finished', 'ended'].includes(next.state)),
    );
  });
});
