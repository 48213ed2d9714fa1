import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';

import {useUpdateSeasonMutation, type League} from '@/data/api';
import {validateSettings} from '@/data/leagues/seasonSettings';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

export function useSeasonFormViewModel({group, season}: League) {
  const navigation = useNavigation();
  const {startDate, endDate, promoteCount, relegateCount} = season;
  const hasDivisions = group.divisionCount > 1;
  const {control, handleSubmit, formState} = useForm({
    // A cached season may be followed by a newer one, which must not replace the edits.
    resetOptions: {keepDirtyValues: true},
    values: {
      settings: {startDate, endDate, promoteCount, relegateCount},
      appliesToAllDivisions: hasDivisions,
    },
  });
  const settings = useController({
    control,
    name: 'settings',
    rules: {validate: validateSettings},
  });
  const scope = useController({control, name: 'appliesToAllDivisions'}).field;
  const {submit, isSubmitting} = useSubmit(useUpdateSeasonMutation(), {
    successMessage: translateMessage('leagueConsole.form.saved'),
    onSuccess: () => navigation.goBack(),
  });
  const canPromote = scope.value || season.division > 1;
  const canRelegate = scope.value || season.division < group.divisionCount;

  return {
    settings,
    scope,
    hasDivisions,
    countNames: [
      ...(canPromote ? (['promoteCount'] as const) : []),
      ...(canRelegate ? (['relegateCount'] as const) : []),
    ],
    isDirty: formState.isDirty,
    isSubmitting,
    saveSeason: handleSubmit(values =>
      submit({
        seasonId: season.id,
        seasonUpdate: {
          ...values.settings,
          appliesToAllDivisions: values.appliesToAllDivisions,
        },
      }),
    ),
  };
}
