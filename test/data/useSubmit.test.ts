import {act, renderHook} from '@testing-library/react-native';

import {useAsyncSubmit} from '@/data/useSubmit';
import {showErrorToast} from '@/services/toasts';

jest.mock('@/services/toasts');

const REFUSAL = {
  status: 409,
  code: 'league_full',
  message: 'The league is full.',
};

test('a second tap during a submission is ignored', async () => {
  const action = jest.fn(async () => {});
  const {submit} = renderHook(() => useAsyncSubmit(action)).result.current;

  await act(() => Promise.all([submit(1), submit(2)]));

  expect(action.mock.calls).toEqual([[1]]);
});

test('a refusal is shown in a toast', async () => {
  const {result} = renderHook(() =>
    useAsyncSubmit(() => Promise.reject(REFUSAL)),
  );

  await act(() => result.current.submit(1));

  expect(showErrorToast).toHaveBeenCalledWith('The league is full.');
});

test('a refusal that the form handles has no toast', async () => {
  const {result} = renderHook(() =>
    useAsyncSubmit(() => Promise.reject(REFUSAL), {onError: () => true}),
  );

  await act(() => result.current.submit(1));

  expect(showErrorToast).not.toHaveBeenCalled();
});

test('the text of an internal error is not shown', async () => {
  const {result} = renderHook(() =>
    useAsyncSubmit(() => Promise.reject(new Error('SQLITE_FULL'))),
  );

  await act(() => result.current.submit(1));

  expect(showErrorToast).toHaveBeenCalledWith(
    'Something went wrong. Please try again.',
  );
});
