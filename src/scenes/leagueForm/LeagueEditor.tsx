import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {DiscardGuard} from '@/components/DiscardGuard';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SeasonSettingsFields} from '@/components/SeasonSettingsFields';
import {SectionHeader} from '@/components/SectionHeader';
import {Stepper} from '@/components/Stepper';
import {TextField} from '@/components/TextField';
import {translateMessage} from '@/i18n';

import {
  LEAGUE_LIMITS,
  useLeagueFormViewModel,
  type EditedLeague,
} from './useLeagueFormViewModel';

export function LeagueEditor({league}: {league?: EditedLeague}) {
  const {fields, cityName, isDirty, isSubmitting, saveLeague} =
    useLeagueFormViewModel(league);
  const {name, description, gameType, settings} = fields;
  const divisionCount = fields.divisionCount.field.value;
  return (
    <Screen
      title={translateMessage(
        league
          ? 'leagueConsole.form.editTitle'
          : 'leagueConsole.form.createTitle',
      )}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage(
            league ? 'common.save' : 'leagueConsole.form.create',
          )}
          isLoading={isSubmitting}
          onPress={saveLeague}
        />
      }>
      <OfflineBanner />
      <Column gap="lg">
        {!league && (
          <GameTypeSelector
            value={gameType.field.value}
            onChange={gameType.field.onChange}
          />
        )}
        <TextField
          label={translateMessage('leagueConsole.form.name')}
          placeholder={translateMessage('leagueConsole.form.namePlaceholder')}
          hint={translateMessage('leagueConsole.form.city', {
            city: league?.group.cityName ?? cityName,
          })}
          error={name.fieldState.error?.message}
          value={name.field.value}
          maxLength={LEAGUE_LIMITS.name.maxLength}
          autoCapitalize="words"
          onChangeText={name.field.onChange}
        />
        <TextField
          multiline
          label={translateMessage('leagueConsole.form.description')}
          placeholder={translateMessage(
            'leagueConsole.form.descriptionPlaceholder',
          )}
          error={description.fieldState.error?.message}
          value={description.field.value}
          maxLength={LEAGUE_LIMITS.description.maxLength}
          onChangeText={description.field.onChange}
        />
        <Card>
          <Stepper
            {...LEAGUE_LIMITS.divisionCount}
            label={translateMessage('leagues.divisions')}
            hint={translateMessage('leagueConsole.form.divisionsHint')}
            value={divisionCount}
            onChange={fields.divisionCount.field.onChange}
          />
        </Card>
        {league && divisionCount < league.group.divisionCount && (
          <Banner
            tone="warning"
            message={translateMessage('leagueConsole.form.divisionRemoval', {
              division: divisionCount,
            })}
          />
        )}
        {!league && (
          <>
            <SectionHeader
              title={translateMessage('leagueConsole.form.firstSeason')}
            />
            <SeasonSettingsFields
              value={settings.field.value}
              endDateError={settings.fieldState.error?.message}
              countNames={
                divisionCount > 1 ? ['promoteCount', 'relegateCount'] : []
              }
              countLimits={LEAGUE_LIMITS.promoteCount}
              onChange={settings.field.onChange}
            />
          </>
        )}
      </Column>
      <DiscardGuard isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}
