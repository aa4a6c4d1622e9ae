import { NavigationContext } from 'expo-router/react-navigation';
import { use, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const navigation = use(NavigationContext);
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        // A screen still takes touches while it slides away, so a double tap would navigate twice.
        if (navigation?.isFocused() !== false) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
