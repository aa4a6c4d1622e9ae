import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { Countdown } from '../../domain/records';
import { useRemainingSec } from '../../hooks/useRemainingSec';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import type { TextVariant } from '../../theme/typography';
import { formatClock } from '../../utils/formatClock';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

// These two are the only components that render on a tick.

interface RemainingTimeProps {
  countdown: Countdown;
  variant: TextVariant;
  style?: StyleProp<TextStyle>;
}

export function RemainingTime({ countdown, variant, style }: RemainingTimeProps): ReactElement {
  const t = useTranslation();
  const { formatSpokenDuration } = useFormatter();
  const remainingSec = useRemainingSec(countdown);
  return (
    <Text
      role="timer"
      aria-label={t('countdown.remaining', { duration: formatSpokenDuration(remainingSec) })}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={style}
    >
      {formatClock(remainingSec)}
    </Text>
  );
}

interface CountdownRingProps {
  countdown: Countdown;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

export function CountdownRing({ countdown, ...ring }: CountdownRingProps): ReactElement {
  const fraction = useRemainingSec(countdown) / countdown.durationSec;
  return (
    <ProgressRing
      {...ring}
      fraction={fraction}
      color={countdown.state === 'running' ? 'accent' : 'textMuted'}
    />
  );
}
