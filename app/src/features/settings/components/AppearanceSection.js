import { useState } from 'react';

import { SettingsSection } from './SettingsSection';
import { ThemeSheet } from './ThemeSheet';
import { AppText, IconCircle, ListRow } from '../../../shared/components';
import { useSetting } from '../../../shared/stores/settingsStore';
import { THEME_OPTIONS } from '../utils/themeOptions';

export function AppearanceSection() {
  const { label, icon } = THEME_OPTIONS[useSetting('themeMode')];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsSection title="Appearance">
        <ListRow
          leading={<IconCircle icon={icon} />}
          title="Theme"
          trailing={<AppText variant="caption">{label}</AppText>}
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsSection>
      <ThemeSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
