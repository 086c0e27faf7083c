import * as Notifications from 'expo-notifications';

const TRACKING_ID = 'tracking';

// Without a handler, a notification that is posted in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const createTrackingChannel = () =>
  Notifications.setNotificationChannelAsync(TRACKING_ID, {
    name: 'Location sharing',
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });

/** The notification for tracking without the location service, which posts its own. */
export const notifications = {
  async requestPermission() {
    // Android 13 shows the prompt only to an app that has a channel.
    await createTrackingChannel();
    await Notifications.requestPermissionsAsync();
  },
  async showTracking({ title, body }) {
    await createTrackingChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: TRACKING_ID,
      content: { title, body, sticky: true, autoDismiss: false },
      trigger: { channelId: TRACKING_ID },
    });
  },
  hideTracking: () => Notifications.dismissNotificationAsync(TRACKING_ID),
};
