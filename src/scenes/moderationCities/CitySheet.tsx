import {Banner} from '@/components/Banner';
import {ModerationSheet} from '@/components/ModerationSheet';
import {SearchChoice} from '@/components/SearchChoice';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';

import {CityFields} from './CityFields';
import {useCityChange} from './useCityChange';
import type {CityChange} from './useModerationCitiesViewModel';

interface CitySheetProps {
  change: CityChange;
  onClose: () => void;
}

/** An edit to the name of an existing city turns into a merge, and keeps the typed reason. */
export function CitySheet({change, onClose}: CitySheetProps) {
  const {
    action,
    control,
    isDirty,
    target,
    targetChoice,
    isSubmitting,
    submitChange,
  } = useCityChange(change, onClose);
  const isMerge = action === 'merge_city';
  return (
    <ModerationSheet
      action={action}
      isDisabled={isMerge && !target}
      isDismissible={!isDirty}
      isLoading={isSubmitting}
      onSubmit={submitChange}
      onClose={onClose}>
      {isMerge ? (
        <>
          <Text variant="bodyStrong">{change.city.name}</Text>
          <SearchChoice
            {...targetChoice}
            label={translateMessage('moderation.cities.mergeTarget')}
          />
        </>
      ) : (
        <CityFields control={control} />
      )}
      {target && (
        <Banner
          tone="warning"
          message={translateMessage('moderation.cities.mergeSummary', {
            source: change.city.name,
            target: target.name,
          })}
        />
      )}
    </ModerationSheet>
  );
}
