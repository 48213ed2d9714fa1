import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  useEditCityMutation,
  useListCityUsageQuery,
  useMergeCityMutation,
} from '@/data/api';
import {showFieldErrors} from '@/data/api/formErrors';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import {describeCity} from './describeCity';
import type {CityChange} from './useModerationCitiesViewModel';

const FIELD_NAMES = ['name', 'region', 'country', 'timeZone'] as const;
const TARGET_COUNT = 6;

export type CityForm = Record<(typeof FIELD_NAMES)[number], string>;

export function useCityChange(
  {city, action: initialAction}: CityChange,
  onDone: () => void,
) {
  const [action, setAction] = useState(initialAction);
  const [searchText, setSearchText] = useState('');
  const [targetId, setTargetId] = useState<unknown>();
  const form = useForm<CityForm>({
    defaultValues: {
      name: city.name,
      region: city.region ?? '',
      country: city.country ?? '',
      timeZone: city.timeZone,
    },
  });
  const search = {
    query: useDebouncedValue(searchText.trim()),
    limit: TARGET_COUNT,
  };
  const query = useListCityUsageQuery(
    action === 'merge_city' ? search : skipToken,
  );
  const candidates =
    query.currentData?.items.filter(usage => usage.city.id !== city.id) ?? [];
  const target = candidates.find(usage => usage.city.id === targetId)?.city;

  const editing = useSubmit(useEditCityMutation(), {
    successMessage: translateMessage('moderationActions.edit_city.done'),
    onSuccess: onDone,
    onError(error) {
      if (error.code === 'city_exists') {
        setAction('merge_city');
        setSearchText(form.getValues('name'));
        setTargetId(error.details?.cityId);
      }
      return showFieldErrors(error, FIELD_NAMES, form.setError);
    },
  });
  const merging = useSubmit(useMergeCityMutation(), {
    successMessage: translateMessage('moderationActions.merge_city.done'),
    onSuccess: onDone,
  });

  function submitEdit(reason: string) {
    return form.handleSubmit(({name, region, country, timeZone}) =>
      editing.submit({
        cityId: city.id,
        cityEditRequest: {
          reason,
          name,
          region,
          country: country.toUpperCase() || null,
          timeZone: timeZone.trim(),
        },
      }),
    )();
  }

  function submitMerge(reason: string) {
    return (
      target &&
      merging.submit({
        cityId: city.id,
        cityMergeRequest: {reason, targetCityId: target.id},
      })
    );
  }

  return {
    action,
    control: form.control,
    isDirty: form.formState.isDirty,
    target,
    targetChoice: {
      query,
      searchText,
      onChangeSearchText: setSearchText,
      options: candidates.map(usage => ({
        value: usage.city.id,
        label: usage.city.name,
        description: describeCity(usage),
      })),
      value: target?.id,
      onChange: setTargetId,
    },
    isSubmitting: editing.isSubmitting || merging.isSubmitting,
    submitChange: action === 'edit_city' ? submitEdit : submitMerge,
  };
}
