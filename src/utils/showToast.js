import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows and announces `message`. `type` is `success` or `error`. */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
