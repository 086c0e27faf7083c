import { ElMessage, ElMessageBox } from 'element-plus';

import { getErrorMessage } from '../api/errors';

export function showSuccessToast(message) {
  ElMessage.success(message);
}

export function showErrorToast(error) {
  ElMessage.error({ message: getErrorMessage(error), duration: 8000, showClose: true });
}

/** Resolves with whether the user confirmed. */
export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}) {
  return ElMessageBox.confirm(message, title, {
    confirmButtonText: confirmLabel,
    cancelButtonText: cancelLabel,
    confirmButtonType: isDestructive ? 'danger' : 'primary',
    showClose: false,
  }).then(
    () => true,
    () => false,
  );
}
