import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readKnownFields } from '../../domain/voice/readKnownFields';
import { useNow, useToday } from '../../hooks/useClock';
import { useCountdownTypes } from '../../hooks/useCountdownTypes';
import { useFormatter, useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import { TONE_ICONS, type IconName } from '../../theme/icons';
import { SPACING } from '../../theme/spacing';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

function FieldChip({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return <Chip label={label} leading={<Icon name={icon} size={16} />} style={styles.chip} />;
}

/** Shows what the parser has understood of `text` so far. */
export function FieldChips({ text }: { text: string }): ReactElement {
  const t = useTranslation();
  const { formatDay, formatTime, formatDuration } = useFormatter();
  const today = useToday();
  const { fields, uncertainFields } = readKnownFields(text, useNow(), useLanguageTag());
  const { durationSec, typeId, date, time, category } = fields;
  // "Every other week" must not show as "Weekly".
  const repeat = uncertainFields?.includes('repeat') ? undefined : fields.repeat;
  const type = useCountdownTypes().find(({ id }) => id === typeId);

  return (
    <View style={styles.chips}>
      {durationSec !== undefined && <FieldChip icon="timer-outline" label={formatDuration(durationSec)} />}
      {type && <Chip label={`${type.emoji} ${type.name}`} style={styles.chip} />}
      {date && <FieldChip icon="calendar-clear-outline" label={formatDay(date, today)} />}
      {time && <FieldChip icon="time-outline" label={formatTime(time)} />}
      {repeat && repeat !== 'none' && <FieldChip icon="repeat" label={t(`common.repeats.${repeat}`)} />}
      {category && category !== 'general' && (
        <FieldChip icon={TONE_ICONS[category]} label={t(`common.categories.${category}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { minHeight: 40, paddingHorizontal: SPACING.md },
});
