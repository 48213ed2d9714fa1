import dayjs from 'dayjs';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  type VerifyRequest,
} from '@/data/api';
import {type ApiError} from '@/data/api/errors';
import {showFieldErrors} from '@/data/api/formErrors';
import {buildCityRequest, type CityChoice} from '@/data/cities/cityChoice';
import {
  useOptionalAccount,
  useSessionStatus,
  useStartSession,
} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {showInfoToast} from '@/services/toasts';

import {useStepBack} from './useStepBack';

export const CODE_LENGTH = 6;

const RESEND_DELAY_MS = 30_000;
const CODE_REFUSALS = ['invalid_code', 'code_expired'];
const REFUSABLE_FIELDS = ['email', 'displayName', 'birthDate', 'city'] as const;

type SignInStep = 'email' | 'code' | 'profile';

interface SignInValues {
  email: string;
  displayName: string;
  birthDate: Date | null;
  city: CityChoice;
  hasAcceptedTerms: boolean;
}

export type SignInViewModel = ReturnType<typeof useSignInViewModel>;

export function useSignInViewModel() {
  const startSession = useStartSession();
  const expiredAccount = useOptionalAccount();
  const isSessionExpired = useSessionStatus() === 'expired';
  const [step, setStep] = useState<SignInStep>('email');
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [resendAvailableAt, setResendAvailableAt] = useState(0);
  // One form spans the steps, so an expired code loses nothing that was typed.
  const form = useForm<SignInValues>({
    defaultValues: {
      email: expiredAccount?.email ?? '',
      displayName: '',
      birthDate: null,
      city: {name: ''},
      hasAcceptedTerms: false,
    },
  });
  const getEmail = () => form.getValues('email').trim();

  function returnToEmail() {
    form.clearErrors();
    setStep('email');
  }

  useStepBack(step === 'email' ? null : returnToEmail);

  function showRefusal(error: ApiError): boolean {
    if (error.code === 'underage') {
      form.setError('birthDate', {message: error.message});
      return true;
    }
    return showFieldErrors(error, REFUSABLE_FIELDS, form.setError);
  }

  function handleVerifyRefusal(error: ApiError): boolean {
    if (error.code === 'profile_required') {
      setStep('profile');
      return true;
    }
    if (CODE_REFUSALS.includes(error.code)) {
      setCode('');
      setCodeError(error.message);
      setStep('code');
      return true;
    }
    return showRefusal(error);
  }

  const codeRequest = useSubmit(useRequestCodeMutation(), {
    onSuccess() {
      setCode('');
      setCodeError(undefined);
      setResendAvailableAt(Date.now() + RESEND_DELAY_MS);
      setStep('code');
    },
    onError: showRefusal,
  });
  const verification = useSubmit(useVerifyCodeMutation(), {
    onSuccess: startSession,
    onError: handleVerifyRefusal,
  });

  function sendCode() {
    return codeRequest.submit({codeRequest: {email: getEmail()}});
  }

  function verifyCode(request: Omit<VerifyRequest, 'email'>) {
    return verification.submit({
      verifyRequest: {...request, email: getEmail()},
    });
  }

  return {
    step,
    control: form.control,
    email: getEmail(),
    code,
    codeError,
    resendAvailableAt,
    isSessionExpired,
    isSendingCode: codeRequest.isSubmitting,
    isVerifying: verification.isSubmitting,
    returnToEmail,
    submitEmail: form.handleSubmit(sendCode),
    async resendCode() {
      if (await sendCode()) {
        showInfoToast(translateMessage('signIn.code.resent'));
      }
    },
    changeCode(nextCode: string) {
      setCode(nextCode);
      if (nextCode !== '') {
        setCodeError(undefined);
      }
      if (nextCode.length === CODE_LENGTH) {
        void verifyCode({code: nextCode});
      }
    },
    submitCode() {
      if (code.length === CODE_LENGTH) {
        void verifyCode({code});
      } else {
        setCodeError(translateMessage('signIn.code.incomplete'));
      }
    },
    submitProfile: form.handleSubmit(values =>
      verifyCode({
        code,
        displayName: values.displayName.trim(),
        birthDate: dayjs(values.birthDate).format('YYYY-MM-DD'),
        ...buildCityRequest(values.city),
      }),
    ),
  };
}
