import type { ReactElement } from 'react';
import { toInstant, toLocalDate, toLocalTime } from '../../src/domain/localDate';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { RADIUS, SPACING } from '../../src/theme/spacing';
import { TEXT_STYLES } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const date = toLocalDate(value);
  const time = toLocalTime(value);

  function handleInput(text: string): void {
    if (text) onChange(mode === 'date' ? toInstant(text, time) : toInstant(date, text));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? date : time}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        alignSelf: 'stretch',
        margin: `0 ${SPACING.md}px ${SPACING.md}px`,
        padding: SPACING.md,
        border: 0,
        borderRadius: RADIUS.tile,
        background: colors.fill,
        color: colors.text,
        fontFamily: TEXT_STYLES.label.fontFamily,
        fontSize: TEXT_STYLES.label.fontSize,
      }}
    />
  );
}
