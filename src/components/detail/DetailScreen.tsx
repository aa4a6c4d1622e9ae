import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_COLLECTIONS, type DraftKind } from '../../domain/draft/Draft';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useTranslation } from '../../hooks/useTranslation';
import type { ColorToken, Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { SourcePhoto } from '../photo/SourcePhoto';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconTile } from '../ui/IconTile';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface DetailScreenProps {
  kind: DraftKind;
  record: { id: string; photoUri?: string };
  primaryAction?: ReactNode;
  children: ReactNode;
}

/** The frame of every record's detail: its source photo, Edit and Delete. Use it with `useRouteRecord`. */
export function DetailScreen({ kind, record, primaryAction, children }: DetailScreenProps): ReactElement {
  const t = useTranslation();
  const { openEditForm } = useOpenForm();
  const deleteRecord = useDeleteRecord();
  const ref = { collection: KIND_COLLECTIONS[kind], id: record.id };

  const footer = (
    <>
      {primaryAction}
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => openEditForm(ref)}
        />
        <Button
          variant="secondary"
          size="small"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => deleteRecord(ref)}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen title={t(`common.kinds.${kind}`)} footer={footer}>
      {record.photoUri && <SourcePhoto photoUri={record.photoUri} />}
      {children}
    </ScrollScreen>
  );
}

interface DetailHeadingProps {
  tone: Tone;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
}

export function DetailHeading({
  tone,
  title,
  subtitle,
  subtitleColor = 'textMuted',
}: DetailHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconTile tone={tone} size={52} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" selectable>
          {title}
        </Text>
        {subtitle ? <Text color={subtitleColor}>{subtitle}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
