import {Button} from '@/components/Button';
import {CityField} from '@/components/CityField';
import {Column} from '@/components/Column';
import {DiscardGuard} from '@/components/DiscardGuard';
import {ListGroup} from '@/components/ListGroup';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SwitchRow} from '@/components/SwitchRow';
import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {translateMessage} from '@/i18n';

import {CLUB_LIMITS, useSuggestClubViewModel} from './useSuggestClubViewModel';

export function SuggestClubScene() {
  const {
    fields,
    pin,
    citySuggestions,
    isDirty,
    isSubmitting,
    submitSuggestion,
  } = useSuggestClubViewModel();
  const {name, city, address, tables} = fields;
  return (
    <Screen
      title={translateMessage('clubs.suggest.title')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage('clubs.suggest.submit')}
          isDisabled={pin.isLocating}
          isLoading={isSubmitting}
          onPress={submitSuggestion}
        />
      }>
      <OfflineBanner />
      <Column gap="lg">
        <Text tone="mutedText">
          {translateMessage('clubs.suggest.introduction')}
        </Text>
        <TextField
          label={translateMessage('clubs.suggest.name')}
          error={name.fieldState.error?.message}
          value={name.field.value}
          maxLength={CLUB_LIMITS.name.maxLength}
          autoCapitalize="words"
          onChangeText={name.field.onChange}
        />
        <CityField
          hint={translateMessage('clubs.suggest.cityHint')}
          value={city.field.value}
          suggestions={citySuggestions}
          error={city.fieldState.error?.message}
          onChange={city.field.onChange}
        />
        <TextField
          label={translateMessage('clubs.suggest.address')}
          error={address.fieldState.error?.message}
          value={address.field.value}
          maxLength={CLUB_LIMITS.address.maxLength}
          autoCapitalize="words"
          onChangeText={address.field.onChange}
        />
        <TextField
          label={translateMessage('clubs.suggest.tables')}
          error={tables.fieldState.error?.message}
          value={tables.field.value}
          inputMode="numeric"
          onChangeText={tables.field.onChange}
        />
        <ListGroup>
          <SwitchRow
            icon="crosshairs-gps"
            title={translateMessage('clubs.suggest.pin')}
            subtitle={pin.hint}
            value={pin.coordinates !== undefined}
            isDisabled={pin.isLocating}
            onChange={pin.setPinned}
          />
        </ListGroup>
      </Column>
      <DiscardGuard isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}
