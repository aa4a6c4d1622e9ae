import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Emoji } from '../ui/Emoji';
import { Touchable } from '../ui/Touchable';

const SUGGESTED_EMOJIS = ['🥚', '☕', '🍕', '🍝', '🍞', '🥩', '🏃', '📚', '🧹', '🚗', '🎮', '🐶'];

interface EmojiPickerProps {
  selectedEmoji: string;
  onSelect(emoji: string): void;
}

export function EmojiPicker({ selectedEmoji, onSelect }: EmojiPickerProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('countdown.suggestedEmojis')} style={styles.grid}>
      {SUGGESTED_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          style={[styles.cell, emoji === selectedEmoji && styles.selectedCell]}
        >
          <Emoji emoji={emoji} size={24} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: {
    width: '16.66%',
    height: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  selectedCell: { backgroundColor: colors.selection, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
