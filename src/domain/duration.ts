export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

export function splitDuration(durationSec: number): DurationParts {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

export function joinDuration({ hours, minutes, seconds }: DurationParts): number {
  return hours * 3600 + minutes * 60 + seconds;
}
