import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `type` is success, error or info. */
export const showToast = (type, title, detail) => {
  Toast.show({
    type,
    text1: title,
    text2: detail ?? undefined,
    visibilityTime: type === 'success' ? 3000 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(
    [title, detail].filter(Boolean).join('. '),
  );
};
