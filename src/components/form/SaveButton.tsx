import type { ReactElement } from 'react';
import type { Draft } from '../../domain/draft/Draft';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { useSaveDrafts } from './useSaveDrafts';

interface SaveButtonProps {
  drafts: Draft[];
  /** How many screens close after saving. */
  screenCount: number;
  /** Reads "Start" when saving starts a countdown. */
  isStart?: boolean;
}

export function SaveButton({ drafts, screenCount, isStart }: SaveButtonProps): ReactElement {
  const t = useTranslation();
  const save = useSaveDrafts(screenCount);
  const saveLabel = drafts.length > 1 ? t('form.saveAll', { count: drafts.length }) : t('common.save');
  return (
    <Button
      label={isStart ? t('countdown.start') : saveLabel}
      icon={isStart ? 'play' : undefined}
      onPress={() => save(drafts)}
    />
  );
}
