import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../styles';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/** A button that shows only `icon`; `label` names it for screen readers. `tone` adds a circle. */
export function IconButton({ label, icon, tone, size = MIN_TOUCH_SIZE, color, disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      {tone ? (
        <IconCircle icon={icon} tone={tone} size={size} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
