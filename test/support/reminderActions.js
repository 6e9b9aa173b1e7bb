import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './actions';
import { advanceTime } from './renderApp';

const TIME_ROW_NAME = /^Time, /;

// Testing Library's switch role and toBeChecked recognize only the iOS host component.
function getReminderSwitch() {
  return screen.getByLabelText('Daily reminder');
}

export function isReminderSwitchOn() {
  const { props } = getReminderSwitch();
  return Platform.select({ ios: props.value, android: props.on });
}

export async function setReminderSwitch(value) {
  fireEvent(getReminderSwitch(), 'valueChange', value);
  await advanceTime(0);
}

function createDate(time) {
  return new Date(`2027-01-01T${time}:00`);
}

async function selectIosTime(time) {
  await pressButton(TIME_ROW_NAME);
  const nativeEvent = { timestamp: createDate(time).getTime() };
  fireEvent(screen.getByTestId('time-wheel'), 'change', { nativeEvent });
}

// The library's dialog mocks import a module that exists only on Android.
function loadAndroidDialogMocks() {
  return require('@react-native-community/datetimepicker/jest');
}

/** Each opens the platform's picker and selects `time` ("HH:mm"), then confirms or cancels it. */
export const { confirmReminderTime, cancelReminderTime } = Platform.select({
  ios: {
    async confirmReminderTime(time) {
      await selectIosTime(time);
      await pressButton('Save');
    },
    async cancelReminderTime(time) {
      await selectIosTime(time);
      await pressButton('Cancel');
    },
  },
  android: {
    confirmReminderTime(time) {
      loadAndroidDialogMocks().mockAndroidDialogDateChange(createDate(time));
      return pressButton(TIME_ROW_NAME);
    },
    cancelReminderTime() {
      loadAndroidDialogMocks().mockAndroidDialogDismissal();
      return pressButton(TIME_ROW_NAME);
    },
  },
});
