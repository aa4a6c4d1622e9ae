import type { ReactElement } from 'react';
import type { Analysis } from '../../domain/analysis';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { PhotoCard } from '../photo/PhotoCard';

const BADGE_ICONS: Record<NonNullable<Analysis['resultKind']>, IconName> = {
  countdown: 'hourglass',
  reminder: 'calendar-clear',
  place: 'location',
  pickup: 'cube',
  none: 'image',
};

export function AnalysisPhoto({ analysis }: { analysis: Analysis }): ReactElement {
  const t = useTranslation();
  const kind = analysis.resultKind ?? 'none';
  return (
    <PhotoCard
      uri={analysis.photoUri}
      badge={{ icon: BADGE_ICONS[kind], label: t(`review.badges.${kind}`) }}
      viewerParams={{ analysisId: analysis.id }}
    />
  );
}
