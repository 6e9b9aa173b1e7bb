import { ScrollView, StyleSheet } from 'react-native';

import { Screen, TabHeader, useTabBarClearance } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { AboutNote } from '../components/AboutNote';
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
        <AboutNote />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
