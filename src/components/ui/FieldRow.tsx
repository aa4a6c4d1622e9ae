import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FieldStatus } from '../../domain/draft/Draft';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';

const LABEL_WIDTH = 92;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.25;

export function FieldMessage({ error, warning }: FieldStatus): ReactElement | null {
  if (!error && !warning) return null;
  const color = error ? 'accent' : 'onWarning';
  return (
    <View style={styles.message}>
      <Icon name={error ? 'alert-circle' : 'eye'} size={16} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        role={error ? 'alert' : undefined}
        style={styles.messageText}
      >
        {error ?? warning}
      </Text>
    </View>
  );
}

interface FieldRowProps extends FieldStatus {
  label: string;
  children: ReactNode;
}

/** A label beside its value, or above it when the system font is large. */
export function FieldRow({ label, children, ...status }: FieldRowProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.row, !isStacked && styles.sideBySide]}>
      <View style={isStacked ? styles.stackedLabel : styles.sideLabel}>
        <Text color="textMuted">{label}</Text>
      </View>
      <View style={!isStacked && styles.sideValue}>
        {children}
        <FieldMessage {...status} />
      </View>
    </View>
  );
}

export function TextField({ error, warning, ...input }: FieldStatus & TextInputProps): ReactElement {
  return (
    <FieldRow label={input.label} error={error} warning={warning}>
      <TextInput
        returnKeyType={input.multiline ? 'default' : 'done'}
        style={input.multiline && styles.multiline}
        {...input}
      />
    </FieldRow>
  );
}

/** A field without line breaks whose text wraps, so that a long title is visible in full. */
export function WrappingTextField({ onChangeText, ...field }: FieldStatus & TextInputProps): ReactElement {
  return (
    <TextField
      {...field}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
    />
  );
}

interface ValueFieldProps extends FieldStatus {
  label: string;
  value: string;
  /** Makes the value a button that opens a picker. */
  onPress?(): void;
  /** A control after the value. */
  trailing?: ReactNode;
}

export function ValueField({ label, value, onPress, trailing, ...status }: ValueFieldProps): ReactElement {
  return (
    <FieldRow label={label} {...status}>
      <View style={styles.valueLine}>
        {onPress ? (
          <Touchable
            aria-label={`${label}: ${value}`}
            onPress={() => onPress()}
            style={[styles.valueLine, styles.sideValue]}
          >
            <Text variant="label" style={styles.value}>
              {value}
            </Text>
            {!trailing && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </Touchable>
        ) : (
          <Text variant="label" selectable style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  sideLabel: { width: LABEL_WIDTH, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  stackedLabel: { paddingTop: SPACING.sm },
  sideValue: { flex: 1 },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  value: { flex: 1, paddingVertical: SPACING.md },
  multiline: { paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  message: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.sm },
  messageText: { flex: 1 },
});
