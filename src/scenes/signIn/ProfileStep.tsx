import dayjs from 'dayjs';
import {useController} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Checkbox} from '@/components/Checkbox';
import {Column} from '@/components/Column';
import {DateTimeField} from '@/components/DateTimeField';
import {ProfileFields} from '@/components/ProfileFields';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useProfileFields} from '@/data/account/useProfileFields';
import {useLegalPages} from '@/data/useLegalPages';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';
import type {SignInViewModel} from './useSignInViewModel';

const EARLIEST_BIRTH_DATE = new Date(1900, 0, 1);
const INITIAL_PICKER_AGE = 25;

export function ProfileStep({
  control,
  isVerifying,
  submitProfile,
  returnToEmail,
}: SignInViewModel) {
  const styles = useStyles();
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  const profileFields = useProfileFields(control);
  const birthDate = useController({
    control,
    name: 'birthDate',
    rules: {required: translateMessage('signIn.profile.birthDateRequired')},
  });
  const terms = useController({
    control,
    name: 'hasAcceptedTerms',
    rules: {required: translateMessage('signIn.profile.termsRequired')},
  });

  return (
    <Screen
      title={translateMessage('signIn.profile.title')}
      onBack={returnToEmail}
      footer={
        <Button
          variant="gradient"
          label={translateMessage('signIn.profile.submit')}
          isLoading={isVerifying}
          onPress={submitProfile}
        />
      }>
      <Column style={styles.introduction}>
        <Text variant="title">
          {translateMessage('signIn.profile.heading')}
        </Text>
        <Text tone="mutedText">
          {translateMessage('signIn.profile.message')}
        </Text>
      </Column>
      <Column gap="lg">
        <ProfileFields {...profileFields} />
        <DateTimeField
          mode="date"
          label={translateMessage('signIn.profile.birthDate')}
          hint={translateMessage('signIn.profile.birthDateHint')}
          error={birthDate.fieldState.error?.message}
          value={birthDate.field.value}
          initialDate={dayjs().subtract(INITIAL_PICKER_AGE, 'year').toDate()}
          minimumDate={EARLIEST_BIRTH_DATE}
          maximumDate={new Date()}
          onChange={birthDate.field.onChange}
        />
        <Column>
          <Checkbox
            label={translateMessage('signIn.profile.acceptTerms')}
            isChecked={terms.field.value}
            error={terms.fieldState.error?.message}
            onChange={terms.field.onChange}
          />
          <Row isWrapping gap="lg" style={styles.legalLinks}>
            <Button
              variant="link"
              size="small"
              label={translateMessage('signIn.profile.terms')}
              onPress={openTerms}
            />
            <Button
              variant="link"
              size="small"
              label={translateMessage('signIn.profile.privacy')}
              onPress={openPrivacyPolicy}
            />
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}
