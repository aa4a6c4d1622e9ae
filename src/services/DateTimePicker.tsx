import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../theme/useTheme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  languageTag: string;
  uses24HourClock: boolean;
  onChange(value: Date): void;
  onClose(): void;
}

function InlinePicker({ mode, label, value, languageTag, onChange }: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      // A locale would override the device's choice of a 12-hour or 24-hour clock.
      locale={mode === 'date' ? languageTag : undefined}
      themeVariant={scheme}
      accentColor={colors.accent}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The dialog opens once per mount. The library's component form would reopen it, and so reset the user's
// selection, whenever the parent renders.
function DialogPicker({ mode, value, uses24HourClock, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** Shown while mounted: below its row on iOS, and as a dialog on Android. */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
