import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

interface StatCardProps {
  collection: 'reminders' | 'pickups' | 'places';
  tone: Tone;
  count: number;
}

function StatCard({ collection, tone, count }: StatCardProps): ReactElement {
  const label = useTranslation()(`profile.stats.${collection}`, { count });
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={() => router.push(`/${collection}`)}
      style={!isNarrow && styles.cell}
    >
      <Card style={[styles.card, isNarrow && styles.wideCard]}>
        <IconTile tone={tone} size={32} />
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={!isNarrow && styles.count}>
          {count}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

/** Counts what is still open, and leads to each list. */
export function StatCards(): ReactElement {
  const reminders = useRecords('reminders').filter(({ done }) => !done);
  const pickups = useRecords('pickups').filter(({ status }) => status === 'pending');
  const places = useRecords('places');
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <StatCard collection="reminders" tone="general" count={reminders.length} />
      <StatCard collection="pickups" tone="pickup" count={pickups.length} />
      <StatCard collection="places" tone="place" count={places.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
  card: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { marginTop: SPACING.sm },
});
