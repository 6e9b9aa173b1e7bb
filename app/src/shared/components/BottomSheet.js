import { Pressable, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createThemedStyles, GUTTER, RADIUS, SPACING } from '../styles';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';

/**
 * A modal sheet. The handle, the backdrop and Android's back button call `onClose`; `onHidden`
 * follows the closing animation. Content that can overflow goes in a ScrollView.
 */
export function BottomSheet({ label, isVisible, onClose, onHidden, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const safeAreaStyle = {
    maxHeight: height - insets.top - SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <View onAccessibilityEscape={onClose} style={[styles.sheet, safeAreaStyle]}>
        <Touchable
          aria-label="Close"
          hitSlop={SPACING.sm}
          onPress={onClose}
          style={styles.handleButton}
        >
          <View style={styles.handle} />
        </Touchable>
        {children}
      </View>
      {/* The root toast would appear under the backdrop. */}
      <ToastHost position="top" />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleButton: { alignItems: 'center', paddingVertical: SPACING.md },
  handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
