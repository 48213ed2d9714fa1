import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {isTransientError} from './api/errors';

interface CreationRequests<Values, Created> {
  /** Returns the stored record, unchanged, if an earlier request with this `id` created it. */
  create(values: Values & {id: string}): Promise<Created>;
  update(stored: Created, values: Values): Promise<unknown>;
}

/**
 * Returns an action that creates one record however often a form retries it. If the values were
 * edited after an attempt that the server may have stored, it also saves the edits.
 */
export function useIdempotentCreation<Values extends object, Created>({
  create,
  update,
}: CreationRequests<Values, Created>): (values: Values) => Promise<Created> {
  const [id] = useState(() => createUuid());
  // The JSON of each attempt that was not refused.
  const attempts = useRef<string[]>([]).current;

  return async values => {
    const attempt = JSON.stringify(values);
    attempts.push(attempt);
    const stored = await create({...values, id}).catch((error: unknown) => {
      if (!isTransientError(error)) {
        attempts.pop();
      }
      throw error;
    });
    if (attempts.some(otherAttempt => otherAttempt !== attempt)) {
      await update(stored, values);
    }
    return stored;
  };
}
