import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** Anything that can be pressed: it shows the press, and is a button unless given another role. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  onPress,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={(event) => {
        // react-native-web lets the space bar press only buttons.
        if (role === 'button' || disabled || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      }}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
