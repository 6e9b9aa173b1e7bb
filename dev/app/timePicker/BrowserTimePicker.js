import { TimePickerSheet } from '@refill/app/src/features/settings/components/TimePickerSheet';
import { getTimeOfDay, parseTimeOfDay } from '@refill/app/src/features/settings/utils/timeOfDay';
import { AppText, IconButton } from '@refill/app/src/shared/components';
import { createThemedStyles, RADIUS, SPACING } from '@refill/app/src/shared/styles';
import { View } from 'react-native';

const MINUTES_PER_HOUR = 60;
const MINUTE_STEP = 5;

/** The `TimePicker` service of the browser preview, where the platform's picker renders nothing. */
export function BrowserTimePicker(props) {
  return <TimePickerSheet {...props} TimeInput={TimeSteppers} />;
}

function TimeSteppers({ time, onChange }) {
  const styles = useStyles();
  const [hours, minutes] = time.split(':');

  function addMinutes(minuteCount) {
    const date = parseTimeOfDay(time);
    date.setMinutes(date.getMinutes() + minuteCount);
    onChange(getTimeOfDay(date));
  }

  return (
    <View style={styles.row}>
      <Stepper name="hours" value={hours} step={MINUTES_PER_HOUR} onStep={addMinutes} />
      <AppText aria-hidden variant="title" style={styles.digits}>
        :
      </AppText>
      <Stepper name="minutes" value={minutes} step={MINUTE_STEP} onStep={addMinutes} />
    </View>
  );
}

function Stepper({ name, value, step, onStep }) {
  const styles = useStyles();

  return (
    <View role="group" aria-label={name} style={styles.stepper}>
      <IconButton
        label={`Increase ${name}`}
        icon="chevron-up"
        color="link"
        onPress={() => onStep(step)}
      />
      <AppText
        aria-live="polite"
        variant="title"
        align="center"
        style={[styles.digits, styles.field]}
      >
        {value}
      </AppText>
      <IconButton
        label={`Decrease ${name}`}
        icon="chevron-down"
        color="link"
        onPress={() => onStep(-step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepper: { width: 96 },
  digits: { fontSize: 40, lineHeight: 48, fontVariant: ['tabular-nums'] },
  field: {
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
