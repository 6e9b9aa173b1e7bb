import '@expo/metro-runtime';
import './preview.css';

import { PlatformTimePicker } from '@refill/app/src/features/settings';
import { registerApp } from '@refill/app/src/registerApp';
import { Platform } from 'react-native';

import { createFakeAdService } from './ads/createFakeAdService';
import { FakeAdHost } from './ads/FakeAdHost';
import { getDevProxyUrl } from './getDevProxyUrl';
import { createDevReminders } from './reminders/createDevReminders';
import { BrowserTimePicker } from './timePicker/BrowserTimePicker';

registerApp({
  proxyUrl: getDevProxyUrl(),
  adService: createFakeAdService(),
  AdHost: FakeAdHost,
  reminders: createDevReminders(),
  TimePicker: Platform.OS === 'web' ? BrowserTimePicker : PlatformTimePicker,
});
