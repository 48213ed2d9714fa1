import dayjs from 'dayjs';

import type {DateTimePicker, DateTimeRequest} from '@/services';

import {createElement} from '../createElement';

const INPUT_KINDS = {
  date: {type: 'date', format: 'YYYY-MM-DD'},
  time: {type: 'time', format: 'HH:mm'},
  datetime: {type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm'},
};

function createInput(request: DateTimeRequest): HTMLInputElement {
  const {type, format} = INPUT_KINDS[request.mode];
  const formatDate = (date?: Date) => (date ? dayjs(date).format(format) : '');
  const hasDateRange = request.mode !== 'time';
  return createElement('input', {
    type,
    required: true,
    value: formatDate(request.value),
    min: hasDateRange ? formatDate(request.minimumDate) : '',
    max: hasDateRange ? formatDate(request.maximumDate) : '',
  });
}

/** Like the native pickers, keeps the part of `request.value` that the mode does not edit. */
function parseInputValue(inputValue: string, request: DateTimeRequest): Date {
  const initialValue = dayjs(request.value);
  const isoValues = {
    date: `${inputValue}T${initialValue.format('HH:mm')}`,
    time: `${initialValue.format('YYYY-MM-DD')}T${inputValue}`,
    datetime: inputValue,
  };
  return new Date(isoValues[request.mode]);
}

export const fakeDateTimePicker: DateTimePicker = {
  pickDateTime(request) {
    const input = createInput(request);
    const dialog = createElement(
      'dialog',
      {id: 'date-time-picker', ariaLabel: request.title},
      createElement(
        'form',
        {method: 'dialog'},
        createElement('label', {}, request.title, input),
        createElement(
          'button',
          {type: 'button', onclick: () => dialog.close()},
          'Cancel',
        ),
        createElement('button', {value: 'confirm'}, 'Done'),
      ),
    );
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        const isConfirmed = dialog.returnValue === 'confirm';
        resolve(isConfirmed ? parseInputValue(input.value, request) : null);
      };
    });
  },
};
