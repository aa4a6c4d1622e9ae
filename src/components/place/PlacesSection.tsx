import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Place } from '../../domain/records';
import { openRecord } from '../../hooks/navigation';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';
import { useHoursText } from './useHoursText';

const MAX_TILE_COUNT = 8;
// Part of the next tile shows that the row scrolls.
const PARTIAL_TILE_FRACTION = 0.15;

function PlaceTile({ place, width }: { place: Place; width: number }): ReactElement {
  const caption = useHoursText().describeToday(place.hours) ?? place.features;
  return (
    <Touchable onPress={() => openRecord({ collection: 'places', id: place.id })} style={{ width }}>
      <Card style={styles.card}>
        <RecordThumbnail tone="place" photoUri={place.photoUri} />
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {place.name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}

export function PlacesSection(): ReactElement | null {
  const t = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const isNarrow = useIsNarrowLayout();
  const places = useRecords('places').slice(-MAX_TILE_COUNT).reverse();
  if (places.length === 0) return null;
  const visibleTileCount = Math.min(places.length, (isNarrow ? 1 : 2) + PARTIAL_TILE_FRACTION);
  const tileWidth = (rowWidth + SPACING.sm) / visibleTileCount - SPACING.sm;

  return (
    <Section
      title={t('place.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/places') }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {places.map((place) => (
          <PlaceTile key={place.id} place={place} width={tileWidth} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SCREEN_MARGIN },
  tiles: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  card: { flexGrow: 1, paddingRight: SPACING.sm },
  name: { marginTop: SPACING.md },
});
