import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { isInProgress, type Analysis } from '../../domain/analysis';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ReviewScreen } from '../review/ReviewScreen';
import { Notice } from '../ui/Notice';
import { AnalysisPhoto } from './AnalysisPhoto';
import { FailureView } from './FailureView';
import { ProgressView } from './ProgressView';
import { SavedView } from './SavedView';

export function AnalysisScreen({ analysis }: { analysis: Analysis }): ReactElement {
  const t = useTranslation();
  const { analyses } = useStores();
  const { id, omittedItemCount } = analysis;
  const isOutcomeOnScreen = useIsFocused() && !isInProgress(analysis);

  useEffect(() => {
    if (isOutcomeOnScreen) analyses.getState().update(id, { isOutcomeSeen: true });
  }, [analyses, id, isOutcomeOnScreen]);

  if (isInProgress(analysis)) return <ProgressView analysis={analysis} />;
  if (analysis.savedAt) return <SavedView analysis={analysis} />;
  if (analysis.error) return <FailureView analysis={analysis} failure={analysis.error} />;
  return (
    <ReviewScreen reviewId={id}>
      <AnalysisPhoto analysis={analysis} />
      {omittedItemCount > 0 && (
        <Notice variant="warning" message={t('review.omitted', { count: omittedItemCount })} />
      )}
    </ReviewScreen>
  );
}
