import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

/** Dates are YYYY-MM-DD. The dialog works in the phone's time zone, as dayjs does. */
export const datePicker = {
  open: ({ value, minimumDate, maximumDate }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: dayjs(value ?? minimumDate).toDate(),
        minimumDate: minimumDate && dayjs(minimumDate).toDate(),
        maximumDate: maximumDate && dayjs(maximumDate).endOf('day').toDate(),
        onValueChange: (event, date) => resolve(dayjs(date).format('YYYY-MM-DD')),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
