import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { HighlightedText } from './HighlightedText';

const MAX_LINE_COUNT = 5;

interface TranscriptCardProps {
  text: string;
  onCorrect(): void;
}

export function TranscriptCard({ text, onCorrect }: TranscriptCardProps): ReactElement {
  const t = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {t('voice.transcript')}
        </Text>
        <HighlightedText text={text} variant="section" numberOfLines={MAX_LINE_COUNT} />
      </View>
      <IconButton variant="filled" icon="create-outline" label={t('voice.correct')} onPress={onCorrect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
