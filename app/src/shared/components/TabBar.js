import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../context/PaletteContext';
import { createThemedStyles, GUTTER, RADIUS, SPACING } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 64;

// React Native maps the role "tab" to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Returns the bottom padding with which a tab's last row scrolls clear of the tab bar. */
export function useTabBarClearance() {
  return useTabBarOffset() + TAB_BAR_HEIGHT + SPACING.xl;
}

function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.xs;
}

/** The floating tab bar. Each tab's options give its `title` and its Ionicons `icon`. */
export function TabBar({ state, descriptors, navigation }) {
  const { colorScheme } = usePalette();
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function openTab(route) {
    // A list that uses useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={styles.bar}>
        <BlurView tint={colorScheme} style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" style={styles.tabList}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              options={descriptors[route.key].options}
              isSelected={index === state.index}
              onPress={() => openTab(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function Tab({ options: { title, icon }, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'success' : 'textMuted';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    borderRadius: RADIUS.pill,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  blur: { borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  tabList: {
    flexDirection: 'row',
    minHeight: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTranslucent,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 6 },
  indicator: { width: 28, height: 3, marginTop: 3, borderRadius: RADIUS.pill },
  selectedIndicator: { backgroundColor: colors.primary },
}));
