import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

const useToastStore = create(() => ({ activeToast: null }));

/** Shows `message` beside the Ionicons glyph `icon`, and announces it to screen readers. */
export function showToast(message, icon = 'alert-circle-outline') {
  useToastStore.setState({ activeToast: { text1: message, props: { icon } } });
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Sends the toast that has not yet hidden, if there is one, to the mounted host. */
export function presentActiveToast() {
  const { activeToast } = useToastStore.getState();
  if (!activeToast) return;

  Toast.show({
    ...activeToast,
    type: 'message',
    onHide: () => useToastStore.setState({ activeToast: null }),
  });
}
