import type { ReactElement } from 'react';
import type { Analysis } from '../../domain/analysis';
import { getRecordTitle, type RecordRef } from '../../domain/recordRef';
import { COLLECTION_KINDS } from '../../domain/draft/Draft';
import { openRecord } from '../../hooks/navigation';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { AnalysisPhoto } from './AnalysisPhoto';

function SavedRow({ recordRef }: { recordRef: RecordRef }): ReactElement {
  const t = useTranslation();
  const record = useRecord(recordRef.collection, recordRef.id);
  if (!record) return <ListRow title={t(`common.deleted.${recordRef.collection}`)} />;
  return (
    <ListRow
      title={getRecordTitle(record)}
      subtitle={t(`common.kinds.${COLLECTION_KINDS[recordRef.collection]}`)}
      trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={() => openRecord(recordRef)}
    />
  );
}

/** An analysis that has been saved links to its items, and cannot save them again. */
export function SavedView({ analysis }: { analysis: Analysis }): ReactElement {
  const t = useTranslation();
  return (
    <ScrollScreen title={t('capture.history.statuses.saved')} exitIcon="close">
      <AnalysisPhoto analysis={analysis} />
      <Section title={t('review.savedFromPhoto')}>
        <RowGroup>
          {analysis.savedRecords.map((recordRef, index) => (
            <SavedRow key={index} recordRef={recordRef} />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
