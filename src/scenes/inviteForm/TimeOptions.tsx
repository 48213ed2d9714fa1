import {ChipRow} from '@/components/ChipRow';
import {formatTime, formatWeekday, translateMessage} from '@/i18n';

import {listDayOptions, listHourOptions} from './proposedTimes';

interface TimeOptionsProps {
  value: Date;
  onChange: (time: Date) => void;
}

/** One-tap choices of the coming days and the usual playing hours. */
export function TimeOptions({value, onChange}: TimeOptionsProps) {
  const currentTime = new Date();
  const dayOptions = listDayOptions(value, currentTime).map(time => ({
    value: time.getTime(),
    label: formatWeekday(time),
  }));
  const hourOptions = listHourOptions(value, currentTime).map(time => ({
    value: time.getTime(),
    label: formatTime(time),
  }));
  const selection = {
    value: value.getTime(),
    onChange: (time: number) => onChange(new Date(time)),
  };
  return (
    <>
      <ChipRow
        label={translateMessage('invites.form.day')}
        options={dayOptions}
        {...selection}
      />
      {hourOptions.length > 0 && (
        <ChipRow
          label={translateMessage('invites.form.time')}
          options={hourOptions}
          {...selection}
        />
      )}
    </>
  );
}
