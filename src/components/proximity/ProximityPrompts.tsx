import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import type { Prompt } from '../../domain/proximity/listPrompts';
import type { Pickup } from '../../domain/records';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { usePrompts } from '../../hooks/usePrompts';
import { useSetPickupStatus } from '../../hooks/useSetPickupStatus';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { MOTION_DURATION_MS, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { useHoursText } from '../place/useHoursText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { openPrompt } from './openPrompt';

// A fix is no more exact than this.
const DISTANCE_STEP_M = 10;

function PickupCodeRow({ pickup }: { pickup: Pickup }): ReactElement {
  const t = useTranslation();
  const setStatus = useSetPickupStatus();
  const deleteRecord = useDeleteRecord();
  const { id, code } = pickup;
  return (
    <View style={[styles.body, styles.codeRow]}>
      <Text variant="figure" selectable style={styles.code}>
        {code}
      </Text>
      <View style={styles.actions}>
        <IconButton
          icon="trash-outline"
          label={t('pickup.deleteCode', { code })}
          onPress={() => deleteRecord({ collection: 'pickups', id })}
        />
        <Button
          size="small"
          label={t('pickup.collect')}
          spokenLabel={t('pickup.collectCode', { code })}
          onPress={() => setStatus(pickup, 'collected')}
          style={styles.collectButton}
        />
      </View>
    </View>
  );
}

function usePromptCaption({ collection, records, distanceM }: Prompt): string {
  const t = useTranslation();
  const { describeToday } = useHoursText();
  const roundedM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  const distance =
    roundedM > DISTANCE_STEP_M ? t('location.distance', { distanceM: roundedM }) : t('location.here');
  if (collection === 'places') return joinDetails(describeToday(records[0].hours), distance);
  const count = records.length;
  return joinDetails(count > 1 ? t('location.parcelCount', { count }) : records[0].carrier, distance);
}

function PromptCard({ prompt }: { prompt: Prompt }): ReactElement {
  const t = useTranslation();
  const { colors, tones } = useTheme();
  const { dismissPrompt } = useStores().proximity.getInitialState();
  const caption = usePromptCaption(prompt);
  const { collection, records, name } = prompt;
  const isPickup = collection === 'pickups';

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
    >
      <Card style={[styles.card, { borderColor: isPickup ? colors.accent : tones.place.foreground }]}>
        <ListRow
          title={t('location.near', { name })}
          subtitle={caption}
          leading={<IconTile tone={isPickup ? 'pickup' : 'place'} />}
          onPress={() => openPrompt(prompt)}
          trailingControl={
            <IconButton
              variant="plain"
              icon="close"
              label={t('location.dismissPrompt', { name })}
              onPress={() => dismissPrompt(prompt)}
            />
          }
        />
        {isPickup && records.map((pickup) => <PickupCodeRow key={pickup.id} pickup={pickup} />)}
        {!isPickup && records[0].features ? (
          <View style={styles.body}>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {records[0].features}
            </Text>
          </View>
        ) : null}
      </Card>
    </Animated.View>
  );
}

export function ProximityPrompts(): ReactElement | null {
  const prompts = usePrompts();
  if (prompts.length === 0) return null;
  return (
    <View style={styles.stack}>
      {prompts.map((prompt) => (
        <PromptCard key={prompt.key} prompt={prompt} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  card: {
    padding: 0,
    paddingVertical: SPACING.xs,
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderLeftWidth: 2,
  },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // The buttons wrap below a code that needs the whole line, and only then grow to fill their own.
  codeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  code: { flexGrow: 1000, maxWidth: '100%', letterSpacing: 0 },
  actions: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  collectButton: { flexGrow: 1 },
});
