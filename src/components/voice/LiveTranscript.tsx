import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { Text } from '../ui/Text';
import { FieldChips } from './FieldChips';
import { HighlightedText } from './HighlightedText';

const MAX_TITLE_SIZE_LENGTH = 80;
const MIN_TITLE_SIZE_WINDOW_HEIGHT = 700;

export function LiveTranscript({ text }: { text: string }): ReactElement {
  const t = useTranslation();
  const isTallWindow = useWindowDimensions().height >= MIN_TITLE_SIZE_WINDOW_HEIGHT;
  const variant = isTallWindow && text.length <= MAX_TITLE_SIZE_LENGTH ? 'title' : 'heading';
  return (
    <View style={[styles.container, isTallWindow && styles.tallContainer]}>
      <View style={styles.latestLines}>
        {text === '' ? (
          <Text variant={variant} color="textMuted">
            {t('voice.listening')}
          </Text>
        ) : (
          <HighlightedText text={text} variant={variant} />
        )}
      </View>
      <FieldChips text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  tallContainer: { paddingTop: SPACING.xxxl },
  // The user cannot scroll during a hold, so a long transcript is clipped at the top.
  latestLines: { flexShrink: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
