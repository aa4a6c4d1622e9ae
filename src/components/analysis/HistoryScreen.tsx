import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Analysis } from '../../domain/analysis';
import { useAnalyses } from '../../hooks/useAnalyses';
import { useToday } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { useCapture } from '../capture/useCapture';
import { Photo } from '../photo/Photo';
import { Button } from '../ui/Button';
import { RowGroupCell } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen, useListContentStyle } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { Text } from '../ui/Text';

function getDisplayStatus(analysis: Analysis): Analysis['status'] | 'saved' | 'cancelled' {
  if (analysis.savedAt) return 'saved';
  return analysis.error === 'cancelled' ? 'cancelled' : analysis.status;
}

function HistoryRow({ analysis }: { analysis: Analysis }): ReactElement {
  const t = useTranslation();
  const today = useToday();
  const { formatInstant } = useFormatter();
  const { resultKind = 'none' } = analysis;
  const status = getDisplayStatus(analysis);
  return (
    <ListRow
      title={t(resultKind === 'none' ? 'review.badges.none' : `common.kinds.${resultKind}`)}
      subtitle={joinDetails(
        formatInstant(new Date(analysis.startedAt), today),
        t(`capture.history.statuses.${status}`),
      )}
      subtitleColor={status === 'failed' ? 'accent' : 'textMuted'}
      leading={<Photo uri={analysis.photoUri} style={styles.thumbnail} />}
      trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={() => router.push(`/analysis/${analysis.id}`)}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const t = useTranslation();
  const contentStyle = useListContentStyle();
  const { openCamera } = useCapture();
  const analyses = [...useAnalyses()].reverse();

  return (
    <Screen title={t('capture.history.title')}>
      <FlatList
        data={analyses}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === analyses.length - 1}>
            <HistoryRow analysis={item} />
          </RowGroupCell>
        )}
        ListFooterComponent={
          analyses.length > 0 ? (
            <Text variant="caption" color="textMuted" align="center" style={styles.footnote}>
              {t('capture.history.footnote')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <StateView
            icon="time"
            title={t('capture.history.emptyTitle')}
            body={t('capture.history.emptyBody')}
          >
            <Button icon="camera" label={t('capture.camera.shutter')} onPress={openCamera} />
          </StateView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.tile },
  footnote: { padding: SPACING.lg },
});
