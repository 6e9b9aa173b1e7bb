import { Pressable, StyleSheet, Switch } from 'react-native';

import { IconCircle, ListRow } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { useReminderToggle } from '../hooks/useReminderToggle';

const LABEL = 'Daily reminder';

/** The reminder's switch. The whole row toggles it, because the native control is under 44 dp. */
export function ReminderToggleRow() {
  const { colors } = usePalette();
  const { isEnabled, setIsEnabled } = useReminderToggle();

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => setIsEnabled(!isEnabled)}>
      <ListRow
        leading={<IconCircle icon="notifications-outline" />}
        title={LABEL}
        trailing={
          <Switch
            accessibilityLabel={LABEL}
            value={isEnabled}
            onValueChange={setIsEnabled}
            trackColor={{ false: colors.border, true: colors.primary }}
            style={styles.switch}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch sets alignSelf to flex-start.
  switch: { alignSelf: 'center' },
});
