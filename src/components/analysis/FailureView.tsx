import type { ReactElement } from 'react';
import type { Analysis, AnalysisFailure } from '../../domain/analysis';
import { getManualPrefill } from '../../domain/draft/parseRecognition';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useStores } from '../../hooks/useStores';
import { useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import { runAnalysis } from '../../store/analyses';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { AnalysisPhoto } from './AnalysisPhoto';

// Sending the same photo again would give the same result, so Manual is the primary action.
const REPEATABLE_FAILURES: AnalysisFailure[] = [
  'nothingFound',
  'invalidResult',
  'refused',
  'unreadablePhoto',
];

interface FailureViewProps {
  analysis: Analysis;
  failure: AnalysisFailure;
}

export function FailureView({ analysis, failure }: FailureViewProps): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  const languageTag = useLanguageTag();
  const runIfOnline = useOnlineGuard();
  const { openManualFallback } = useOpenForm();
  const prefersManual = REPEATABLE_FAILURES.includes(failure);
  const title = t(failure === 'cancelled' ? 'capture.failure.cancelledTitle' : 'capture.failure.title');
  useAnnouncement(title);

  const footer = (
    <ButtonRow>
      <Button
        variant={prefersManual ? 'secondary' : 'primary'}
        icon="refresh"
        label={t('common.retry')}
        onPress={() => runIfOnline(() => runAnalysis(stores, analysis, languageTag))}
      />
      <Button
        variant={prefersManual ? 'primary' : 'secondary'}
        icon="create-outline"
        label={t('capture.sources.manual.title')}
        onPress={() => openManualFallback(getManualPrefill(analysis.rawJson), analysis.id)}
      />
    </ButtonRow>
  );

  return (
    <ScrollScreen title={t('capture.failure.screenTitle')} exitIcon="close" footer={footer}>
      <AnalysisPhoto analysis={analysis} />
      <StateView
        icon={prefersManual ? 'scan' : 'cloud-offline'}
        title={title}
        body={t(`capture.failure.causes.${failure}`)}
      />
    </ScrollScreen>
  );
}
