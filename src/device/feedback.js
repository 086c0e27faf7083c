import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '../utils/logError';

const FEEDBACK_TYPE_BY_KIND = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

let beepPlayer = null;

async function playBeep() {
  if (!beepPlayer) {
    beepPlayer = createAudioPlayer(require('../../assets/beep.wav'));
    // The default mode would pause a navigation app's voice for every scan.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  }
  await beepPlayer.seekTo(0);
  beepPlayer.play();
}

export const feedback = {
  beep: () => void playBeep().catch(logError),
  pulse: (kind) => void notificationAsync(FEEDBACK_TYPE_BY_KIND[kind]).catch(logError),
};
