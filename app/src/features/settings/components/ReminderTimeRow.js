import { useCallback, useState } from 'react';

import { AppText, IconCircle, ListRow, Touchable } from '../../../shared/components';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSetting } from '../../../shared/stores/settingsStore';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { useIs24HourClock } from '../hooks/useIs24HourClock';
import { setReminderTime } from '../stores/reminderStore';
import { formatTimeOfDay } from '../utils/timeOfDay';

/** Shows the `reminderTime` setting, and opens the `TimePicker` service to change it. */
export function ReminderTimeRow() {
  const styles = useStyles();
  const { reminders, TimePicker } = useServices();
  const reminderTime = useSetting('reminderTime');
  const isReminderEnabled = useSetting('reminderEnabled');
  const is24Hour = useIs24HourClock();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const timeLabel = formatTimeOfDay(reminderTime, { is24Hour });
  const subtitle = isReminderEnabled ? 'Every day' : 'Reminder is off';

  const closePicker = useCallback(() => setIsPickerVisible(false), []);
  const confirmTime = useCallback(
    (time) => {
      closePicker();
      setReminderTime(reminders, time);
    },
    [closePicker, reminders],
  );

  return (
    <>
      <Touchable
        aria-label={`Time, ${timeLabel}`}
        accessibilityHint={subtitle}
        onPress={() => setIsPickerVisible(true)}
      >
        <ListRow
          leading={<IconCircle icon="time-outline" />}
          title="Time"
          subtitle={subtitle}
          trailing={
            <AppText variant="captionStrong" style={styles.time}>
              {timeLabel}
            </AppText>
          }
        />
      </Touchable>
      <TimePicker
        isVisible={isPickerVisible}
        time={reminderTime}
        is24Hour={is24Hour}
        onConfirm={confirmTime}
        onClose={closePicker}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  time: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
