import { useStore } from 'zustand';
import type { Analysis } from '../domain/analysis';
import { useStores } from './useStores';

/** The analyses of this session, oldest first. */
export function useAnalyses(): readonly Analysis[] {
  return useStore(useStores().analyses, (state) => state.records);
}

export function useAnalysis(id: string | undefined): Analysis | undefined {
  return useAnalyses().find((analysis) => analysis.id === id);
}
