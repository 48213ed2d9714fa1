import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {FieldError} from '@/components/Field/FieldError';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';

import {CodeInput} from './CodeInput';
import {useStyles} from './styles';
import {useRemainingSeconds} from './useRemainingSeconds';
import type {SignInViewModel} from './useSignInViewModel';

export function CodeStep({
  email,
  code,
  codeError,
  resendAvailableAt,
  isSendingCode,
  isVerifying,
  changeCode,
  submitCode,
  resendCode,
  returnToEmail,
}: SignInViewModel) {
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(resendAvailableAt);
  return (
    <Screen
      title={translateMessage('signIn.code.title')}
      onBack={returnToEmail}
      footer={
        <Button
          variant="gradient"
          label={translateMessage('common.continue')}
          isLoading={isVerifying}
          onPress={submitCode}
        />
      }>
      <Column style={styles.introduction}>
        <Text variant="title">{translateMessage('signIn.code.heading')}</Text>
        <Text tone="mutedText">
          {translateMessage('signIn.code.sentTo')}{' '}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </Column>
      <CodeInput
        value={code}
        isInvalid={codeError !== undefined}
        onChange={changeCode}
      />
      <FieldError message={codeError} />
      <Column align="center">
        {remainingSeconds > 0 ? (
          <Text tone="mutedText" align="center" style={styles.resendTimer}>
            {translateMessage('signIn.code.resendIn', {
              time: `0:${String(remainingSeconds).padStart(2, '0')}`,
            })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={translateMessage('signIn.code.resend')}
            isLoading={isSendingCode}
            onPress={resendCode}
          />
        )}
        <Button
          variant="link"
          label={translateMessage('signIn.code.changeEmail')}
          onPress={returnToEmail}
        />
      </Column>
    </Screen>
  );
}
