import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { HighlightedText } from './HighlightedText';

// The parser reads English only, so the examples are not translated.
const EXAMPLES = [
  { tone: 'countdown', text: 'Tea, three minutes' },
  { tone: 'bill', text: 'Pay the gas bill on Friday' },
  { tone: 'medicine', text: 'Take pills daily at 8 am' },
] as const;

export function VoicePrompt(): ReactElement {
  const t = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isOnline && <Notice variant="warning" icon="cloud-offline" message={t('voice.offline')} />}
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {t('voice.prompt.title')}
        </Text>
        <Text color="textMuted">{t('voice.prompt.body')}</Text>
      </View>
      <RowGroup>
        {EXAMPLES.map(({ tone, text }) => (
          <View key={text} style={styles.example}>
            <IconTile tone={tone} size={32} />
            <View style={styles.exampleText}>
              <HighlightedText text={text} variant="label" />
            </View>
          </View>
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  heading: { gap: SPACING.xs },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  exampleText: { flex: 1 },
});
