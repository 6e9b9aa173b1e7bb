import { SettingsSheet } from './SettingsSheet';
import { Button, Icon, IconCircle, ListCard, ListRow, Touchable } from '../../../shared/components';
import { updateSettings, useSetting } from '../../../shared/stores/settingsStore';
import { THEME_OPTIONS } from '../utils/themeOptions';

/** Lists the values of the `themeMode` setting. A selection applies at once. */
export function ThemeSheet({ isVisible, onClose }) {
  return (
    <SettingsSheet
      title="Theme"
      description="Choose how Refill looks."
      isVisible={isVisible}
      onClose={onClose}
    >
      <ListCard role="radiogroup" aria-label="Theme">
        {Object.keys(THEME_OPTIONS).map((themeMode) => (
          <ThemeRadio key={themeMode} themeMode={themeMode} />
        ))}
      </ListCard>
      <Button label="Done" onPress={onClose} />
    </SettingsSheet>
  );
}

function ThemeRadio({ themeMode }) {
  const { label, description, icon } = THEME_OPTIONS[themeMode];
  const isSelected = useSetting('themeMode') === themeMode;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => updateSettings({ themeMode })}
    >
      <ListRow
        leading={<IconCircle icon={icon} tone={isSelected ? 'primary' : 'neutral'} />}
        title={label}
        subtitle={description}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'success' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}
