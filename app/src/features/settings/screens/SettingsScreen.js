import Constants from 'expo-constants';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Screen, TabHeader, useTabBarClearance } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { AppearanceSection } from '../components/AppearanceSection';
import { DataSection } from '../components/DataSection';
import { ReminderSection } from '../components/ReminderSection';

export function SettingsScreen() {
  const paddingBottom = useTabBarClearance();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ReminderSection />
        <AppearanceSection />
        <DataSection />
        <AppText variant="caption" align="center">
          Refill {Constants.expoConfig.version}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
