import type { ReactElement } from 'react';
import { splitTranscript } from '../../domain/voice/splitTranscript';
import { useNow } from '../../hooks/useClock';
import { useLanguageTag } from '../../hooks/useTranslation';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../ui/Text';

interface HighlightedTextProps {
  text: string;
  variant: TextVariant;
  numberOfLines?: number;
}

/** Shows a request with its date, time, repeat or duration in the accent colour. */
export function HighlightedText({ text, variant, numberOfLines }: HighlightedTextProps): ReactElement {
  const segments = splitTranscript(text, useNow(), useLanguageTag());
  return (
    <Text variant={variant} numberOfLines={numberOfLines}>
      {segments.map((segment, index) => (
        <Text key={index} variant={variant} color={segment.isTiming ? 'accent' : 'text'}>
          {segment.text}
        </Text>
      ))}
    </Text>
  );
}
