import type {ComponentProps} from 'react';
import {type Control, useController} from 'react-hook-form';

import {TextField} from '@/components/TextField';
import {schemaLimits} from '@/data/api/generated/limits';
import {createLengthValidator} from '@/data/validators';
import {translateMessage} from '@/i18n';

import type {CityForm} from './useCityChange';

interface CityTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'label'
> {
  control: Control<CityForm>;
  name: keyof CityForm;
  validate?: (text: string) => true | string;
}

const LIMITS = schemaLimits.CityEditRequest;

const validateName = createLengthValidator(LIMITS.name);

function validateCountry(text: string): true | string {
  return (
    /^([a-z]{2})?$/i.test(text) ||
    translateMessage('moderation.cities.countryError')
  );
}

function CityTextField({
  control,
  name,
  validate,
  ...input
}: CityTextFieldProps) {
  const {field, fieldState} = useController({control, name, rules: {validate}});
  return (
    <TextField
      {...input}
      autoCorrect={false}
      label={translateMessage(`moderation.cities.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

export function CityFields({control}: {control: Control<CityForm>}) {
  return (
    <>
      <CityTextField
        control={control}
        name="name"
        autoCapitalize="words"
        maxLength={LIMITS.name.maxLength}
        validate={validateName}
      />
      <CityTextField
        control={control}
        name="region"
        autoCapitalize="words"
        maxLength={LIMITS.region.maxLength}
      />
      <CityTextField
        control={control}
        name="country"
        autoCapitalize="characters"
        maxLength={2}
        validate={validateCountry}
      />
      <CityTextField
        control={control}
        name="timeZone"
        autoCapitalize="none"
        hint={translateMessage('moderation.cities.timeZoneHint')}
      />
    </>
  );
}
