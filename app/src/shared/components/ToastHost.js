import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { presentActiveToast } from '../services/toast';
import { CONTENT_COLUMN, createThemedStyles, GUTTER, RADIUS, SPACING } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_TIME_MS = 5000;

// Clears the tab bar and the chat's input.
const BOTTOM_OFFSET = 116;

const TOAST_CONFIG = {
  message: ({ text1, props, isVisible, hide }) => (
    <ToastMessage message={text1} icon={props.icon} isVisible={isVisible} onPress={hide} />
  ),
};

// The library sends a message to the host that rendered last, so only one is mounted at a time.
const useSheetHostStore = create(() => ({ isMounted: false }));

/** Displays the messages of `showToast` while no sheet is open. */
export function RootToastHost() {
  const hasSheetHost = useSheetHostStore((state) => state.isMounted);
  return hasSheetHost ? null : <ToastHost position="bottom" />;
}

/** Displays the messages of `showToast` above the backdrop of a sheet, which covers the root. */
export function SheetToastHost() {
  useEffect(() => {
    useSheetHostStore.setState({ isMounted: true });
    return () => useSheetHostStore.setState({ isMounted: false });
  }, []);

  return <ToastHost position="top" />;
}

function ToastHost({ position }) {
  const { top, bottom } = useSafeAreaInsets();
  // The library's own avoidKeyboard works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);

  // Takes over the toast of the host that this one replaces.
  useEffect(presentActiveToast, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position={position}
      topOffset={top + SPACING.sm}
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

function ToastMessage({ message, icon, isVisible, onPress }) {
  const styles = useStyles();

  return (
    <View aria-hidden={!isVisible} style={styles.column}>
      <Pressable disabled={!isVisible} onPress={onPress} style={styles.toast}>
        <Icon name={icon} color="onInverseSurface" />
        <AppText variant="captionStrong" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
