import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'>;

/**
 * The base of every control. It dims itself instead of using an `active:` class, for which NativeWind
 * replaces the press handlers.
 */
export function Touchable({ disabled, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const pressedOpacity = isPressed ? 0.65 : 1;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={{ opacity: disabled ? 0.45 : pressedOpacity }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
