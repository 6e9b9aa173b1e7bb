import { Pressable } from 'react-native';

import { PRESSED_STYLE } from '../styles';

/** A Pressable that dims while pressed. Its `role` defaults to button. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
