import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCoordinates } from '../../domain/location';
import type { Place } from '../../domain/records';
import { openRecord } from '../../hooks/navigation';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { AnimatedList } from '../ui/AnimatedList';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Screen, useListContentStyle } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { Text } from '../ui/Text';
import { useHoursText } from './useHoursText';

function PlaceNote({
  icon,
  text,
}: {
  icon: 'checkmark-circle-outline' | 'location-outline';
  text: string;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

const PlaceCard = memo(function PlaceCard({ place }: { place: Place }): ReactElement {
  const t = useTranslation();
  const deleteRecord = useDeleteRecord();
  const { describeToday } = useHoursText();
  const { id, name, features } = place;
  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={describeToday(place.hours)}
        leading={<RecordThumbnail tone="place" photoUri={place.photoUri} />}
        onPress={() => openRecord({ collection: 'places', id })}
        trailingControl={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('place.deleteName', { name })}
            onPress={() => deleteRecord({ collection: 'places', id })}
          />
        }
      />
      {features ? <PlaceNote icon="checkmark-circle-outline" text={features} /> : null}
      {!hasCoordinates(place) && <PlaceNote icon="location-outline" text={t('place.noLocation')} />}
    </Card>
  );
});

export function PlaceListScreen(): ReactElement {
  const t = useTranslation();
  const contentStyle = useListContentStyle();
  const { openNewForm } = useOpenForm();
  const places = [...useRecords('places')].reverse();
  const addPlace = (): void => openNewForm({ kind: 'place' });

  return (
    <Screen
      title={t('place.title')}
      action={places.length > 0 && <IconButton icon="add" label={t('place.add')} onPress={addPlace} />}
    >
      <AnimatedList
        data={places}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={({ item }) => <PlaceCard place={item} />}
        ListEmptyComponent={
          <StateView tone="place" title={t('place.empty.title')} body={t('place.empty.body')}>
            <Button icon="add" label={t('place.add')} onPress={addPlace} />
          </StateView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { padding: 0, paddingVertical: SPACING.xs },
  note: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  noteText: { flex: 1 },
});
