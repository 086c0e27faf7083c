import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

export function showSuccessToast(title, detail) {
  Toast.show({ type: 'success', text1: title, text2: detail });
}

export function showInfoToast(title, detail) {
  Toast.show({ type: 'info', text1: title, text2: detail });
}

export function showErrorToast(title, detail) {
  Toast.show({ type: 'error', text1: title, text2: detail, visibilityTime: ERROR_VISIBILITY_MS });
}
