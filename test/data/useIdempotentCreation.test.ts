import {renderHook} from '@testing-library/react-native';

import {createNetworkError} from '@/data/api/errors';
import {useIdempotentCreation} from '@/data/useIdempotentCreation';

const REFUSAL = {status: 422, code: 'end_date_passed', message: 'Refused'};
const STORED = {id: 'stored'};

/** The first `create` fails with `firstError`, and later ones return `STORED`. */
function renderCreation(firstError: unknown) {
  const create = jest
    .fn()
    .mockRejectedValueOnce(firstError)
    .mockResolvedValue(STORED);
  const update = jest.fn();
  const {result, rerender} = renderHook(() =>
    useIdempotentCreation({create, update}),
  );

  async function submitNames(...names: string[]) {
    for (const name of names) {
      await result.current({name}).catch(() => {});
      rerender({});
    }
  }
  return {create, update, submitNames};
}

test('a retry sends the same id', async () => {
  const {create, submitNames} = renderCreation(createNetworkError());

  await submitNames('Open', 'Open');

  const [[first], [second]] = create.mock.calls;
  expect(first.id).toEqual(expect.any(String));
  expect(second.id).toBe(first.id);
});

test('an unedited retry updates nothing', async () => {
  const {update, submitNames} = renderCreation(createNetworkError());

  await submitNames('Open', 'Open');

  expect(update).not.toHaveBeenCalled();
});

test('edits after a lost response are saved to the stored record', async () => {
  const {update, submitNames} = renderCreation(createNetworkError());

  await submitNames('Open', 'Cup');

  expect(update.mock.calls).toEqual([[STORED, {name: 'Cup'}]]);
});

test('edits after a refusal need no update', async () => {
  const {update, submitNames} = renderCreation(REFUSAL);

  await submitNames('Open', 'Cup');

  expect(update).not.toHaveBeenCalled();
});

test('undoing an edit whose update may be stored updates again', async () => {
  const {update, submitNames} = renderCreation(createNetworkError());
  update.mockRejectedValueOnce(createNetworkError());

  await submitNames('Open', 'Cup', 'Open');

  expect(update).toHaveBeenLastCalledWith(STORED, {name: 'Open'});
});
