import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows `message` beside the Ionicons glyph `icon`, and announces it to screen readers. */
export function showToast(message, icon = 'alert-circle-outline') {
  Toast.show({ type: 'message', text1: message, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}
