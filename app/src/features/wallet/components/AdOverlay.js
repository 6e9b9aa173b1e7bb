import { Modal, Platform, StyleSheet, View } from 'react-native';

import { Screen } from '../../../shared/components';

/** Covers the app with an ad. Android's back button and VoiceOver's escape call `onRequestClose`. */
export function AdOverlay({ onRequestClose, children }) {
  // iOS drops a modal that is presented while another is being dismissed, and a sheet is dismissed
  // just before an ad and presented just after it.
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        <Screen>{children}</Screen>
      </View>
    );
  }

  return (
    <Modal
      aria-label="Ad"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <Screen>{children}</Screen>
    </Modal>
  );
}
