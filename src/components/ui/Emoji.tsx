import type { ReactElement } from 'react';
import { Text } from 'react-native';

interface EmojiProps {
  emoji: string;
  size: number;
}

export function Emoji({ emoji, size }: EmojiProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {emoji}
    </Text>
  );
}
