import {useRef, useState} from 'react';

import {showErrorToast, showSuccessToast} from '@/services/toasts';

import {type ApiError, getErrorMessage, isApiError} from './api/errors';

type MutationTrigger<Arg, Data> = (arg: Arg) => {unwrap(): Promise<Data>};

interface SubmitOptions<Arg, Data> {
  successMessage?: string;
  onSuccess?(data: Data, arg: Arg): unknown;
  /** Returns true if the caller has shown the refusal, which suppresses the toast. */
  onError?(error: ApiError): boolean;
}

interface Submission<Arg> {
  /** Resolves to true on success and never rejects. A call during a running one is ignored. */
  submit(arg: Arg): Promise<boolean>;
  isSubmitting: boolean;
  /** The argument of the running call. */
  pendingArg?: Arg;
}

/** Runs `action` one call at a time, and shows its failure in a toast. */
export function useAsyncSubmit<Arg, Data>(
  action: (arg: Arg) => Promise<Data>,
  {successMessage, onSuccess, onError}: SubmitOptions<Arg, Data> = {},
): Submission<Arg> {
  // State alone would admit two taps within one render.
  const isRunning = useRef(false);
  const [pendingCall, setPendingCall] = useState<{arg: Arg}>();

  async function submit(arg: Arg): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setPendingCall({arg});
    try {
      const data = await action(arg);
      await onSuccess?.(data, arg);
      if (successMessage) {
        showSuccessToast(successMessage);
      }
      return true;
    } catch (error) {
      if (!(isApiError(error) && onError?.(error))) {
        showErrorToast(getErrorMessage(error));
      }
      return false;
    } finally {
      isRunning.current = false;
      setPendingCall(undefined);
    }
  }

  return {
    submit,
    isSubmitting: pendingCall !== undefined,
    pendingArg: pendingCall?.arg,
  };
}

/** `useAsyncSubmit` for the result of a generated mutation hook. */
export function useSubmit<Arg, Data>(
  [trigger]: readonly [MutationTrigger<Arg, Data>, unknown],
  options?: SubmitOptions<Arg, Data>,
): Submission<Arg> {
  return useAsyncSubmit((arg: Arg) => trigger(arg).unwrap(), options);
}
