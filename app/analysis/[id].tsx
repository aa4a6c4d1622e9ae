import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnalysisScreen } from '../../src/components/analysis/AnalysisScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useAnalysis } from '../../src/hooks/useAnalyses';

export default function AnalysisRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const analysis = useAnalysis(id);
  return analysis ? <AnalysisScreen analysis={analysis} /> : <NotFoundScreen />;
}
