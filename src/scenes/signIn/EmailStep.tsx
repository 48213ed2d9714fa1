import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {schemaLimits} from '@/data/api/generated/limits';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';
import type {SignInViewModel} from './useSignInViewModel';
import {WelcomeArtwork} from './WelcomeArtwork';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailStep({
  control,
  isSessionExpired,
  isSendingCode,
  submitEmail,
}: SignInViewModel) {
  const styles = useStyles();
  const {field, fieldState} = useController({
    control,
    name: 'email',
    rules: {
      validate: email =>
        EMAIL_PATTERN.test(email.trim()) ||
        translateMessage('signIn.email.invalid'),
    },
  });
  const form = (
    <Column gap="lg">
      <TextField
        icon="email-outline"
        label={translateMessage('signIn.email.label')}
        placeholder={translateMessage('signIn.email.placeholder')}
        hint={translateMessage('signIn.email.hint')}
        error={fieldState.error?.message}
        value={field.value}
        maxLength={schemaLimits.CodeRequest.email.maxLength}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        variant="gradient"
        label={translateMessage('signIn.email.submit')}
        isLoading={isSendingCode}
        onPress={submitEmail}
      />
    </Column>
  );
  return (
    <Screen header={null} footer={form}>
      {isSessionExpired && (
        <Banner message={translateMessage('signIn.sessionExpired')} />
      )}
      <View style={styles.welcome}>
        <WelcomeArtwork />
        <Text role="heading" variant="hero">
          {translateMessage('signIn.appName')}
        </Text>
        <Text variant="title" tone="link">
          {translateMessage('signIn.tagline')}
        </Text>
        <Text tone="mutedText" style={styles.pitch}>
          {translateMessage('signIn.pitch')}
        </Text>
      </View>
    </Screen>
  );
}
