import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { FieldStatus } from '../../domain/draft/Draft';
import { toInstant, toLocalDate, toLocalTime } from '../../domain/localDate';
import { useToday } from '../../hooks/useClock';
import { useDevice, useServices } from '../../hooks/useStores';
import { useFormatter, useLanguageTag } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { ValueField } from '../ui/FieldRow';

// A time is picked on a day without a daylight-saving change, and a date at an hour that always exists.
// The day is in this year, because Hermes and the native picker disagree about a zone's past offsets.
const TIME_PICKER_MONTH_AND_DAY = '01-15';
const DATE_PICKER_TIME = '12:00';

interface DateTimeFieldProps extends FieldStatus {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  onChange(value: string): void;
  trailing?: ReactNode;
}

export function DateTimeField({ mode, label, value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatDay, formatTime } = useFormatter();
  const today = useToday();
  const languageTag = useLanguageTag();
  const uses24HourClock = useDevice((state) => state.region.uses24HourClock);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  return (
    <View>
      <ValueField
        {...field}
        label={label}
        value={isDate ? formatDay(value, today) : formatTime(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <View style={styles.picker}>
          <DateTimePicker
            mode={mode}
            label={label}
            value={
              isDate
                ? toInstant(value, DATE_PICKER_TIME)
                : toInstant(`${today.slice(0, 4)}-${TIME_PICKER_MONTH_AND_DAY}`, value)
            }
            languageTag={languageTag}
            uses24HourClock={uses24HourClock}
            onChange={(instant) => onChange(isDate ? toLocalDate(instant) : toLocalTime(instant))}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingHorizontal: SPACING.xs },
});
