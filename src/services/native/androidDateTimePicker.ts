import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {uses24HourClock} from 'react-native-localize';

import type {DateTimePicker, DateTimeRequest} from '../types';

function openDialog(
  mode: 'date' | 'time',
  {value, minimumDate, maximumDate}: DateTimeRequest,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** The time dialog ignores the range. */
function clampToRange(
  date: Date,
  {minimumDate, maximumDate}: DateTimeRequest,
): Date {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export const androidDateTimePicker: DateTimePicker = {
  async pickDateTime(request) {
    let date = await openDialog(
      request.mode === 'time' ? 'time' : 'date',
      request,
    );
    if (date && request.mode === 'datetime') {
      date = await openDialog('time', {...request, value: date});
    }
    return date && clampToRange(date, request);
  },
};
