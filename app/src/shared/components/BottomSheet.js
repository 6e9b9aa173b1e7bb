import { Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../styles';
import { DraggableSheet } from './DraggableSheet';
import { SheetToastHost } from './ToastHost';

/**
 * A modal sheet. The handle, the backdrop and Android's back button call `onClose`; `onHidden`
 * follows the closing animation. Content that can overflow goes in a ScrollView.
 */
export function BottomSheet({ label, isVisible, onClose, onHidden, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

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
      <DraggableSheet onClose={onClose}>{children}</DraggableSheet>
      <SheetToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
