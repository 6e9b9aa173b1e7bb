import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { TimePickerSheet } from './TimePickerSheet';
import { usePalette } from '../../../shared/context/PaletteContext';
import { getTimeOfDay, parseTimeOfDay } from '../utils/timeOfDay';

/**
 * The `TimePicker` service on a phone: Android's time dialog, or the iOS wheel in a sheet. While
 * `isVisible` it edits `time` ("HH:mm"), and it ends with `onConfirm(time)` or `onClose()`.
 */
export function PlatformTimePicker(props) {
  if (Platform.OS === 'android') return <AndroidTimeDialog {...props} />;
  return <TimePickerSheet {...props} TimeInput={IosTimeWheel} />;
}

function AndroidTimeDialog({ isVisible, time, is24Hour, onConfirm, onClose }) {
  // The open dialog discards its selection whenever a callback prop changes identity.
  const confirmDate = useCallback((_event, date) => onConfirm(getTimeOfDay(date)), [onConfirm]);

  if (!isVisible) return null;
  return (
    <DateTimePicker
      mode="time"
      value={parseTimeOfDay(time)}
      is24Hour={is24Hour}
      onValueChange={confirmDate}
      onDismiss={onClose}
    />
  );
}

function IosTimeWheel({ time, onChange }) {
  const { colorScheme } = usePalette();

  return (
    <DateTimePicker
      testID="time-wheel"
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={parseTimeOfDay(time)}
      onValueChange={(_event, date) => onChange(getTimeOfDay(date))}
    />
  );
}
