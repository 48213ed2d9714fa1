import {Banner} from '@/components/Banner';
import {Card} from '@/components/Card';
import {Chip} from '@/components/Chip';
import {Column} from '@/components/Column';
import {Divider} from '@/components/Divider';
import {OptionList} from '@/components/OptionList';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Stepper} from '@/components/Stepper';
import type {TournamentFormat} from '@/data/api';
import {translateMessage} from '@/i18n';
import {formatTournamentFormat} from '@/i18n/tournaments';

import {
  TOURNAMENT_LIMITS,
  type FormSectionProps,
} from './useTournamentFormViewModel';

const FORMATS: TournamentFormat[] = [
  'single_elim',
  'double_elim',
  'round_robin',
];
const ENTRANT_LIMIT_PRESETS = [8, 16, 32, 64, 128];

/** Without the bracket reset of a double elimination. */
function countMatches(format: TournamentFormat, entrantCount: number): number {
  switch (format) {
    case 'single_elim':
      return entrantCount - 1;
    case 'double_elim':
      return 2 * (entrantCount - 1);
    case 'round_robin':
      return (entrantCount * (entrantCount - 1)) / 2;
  }
}

function EntrantLimitField({viewModel}: FormSectionProps) {
  const {fields, minimumEntrantLimit} = viewModel;
  const {value, onChange} = fields.maxEntrants.field;
  const label = translateMessage('tournamentForm.maxEntrants');
  return (
    <Column gap="sm">
      <Stepper
        label={label}
        hint={translateMessage('tournamentForm.matchCount', {
          count: countMatches(fields.format.field.value, value),
        })}
        minimum={minimumEntrantLimit}
        maximum={TOURNAMENT_LIMITS.maxEntrants.maximum}
        value={value}
        onChange={onChange}
      />
      <Row isWrapping role="radiogroup" aria-label={label} gap="xs">
        {ENTRANT_LIMIT_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={String(preset)}
            isSelected={preset === value}
            isDisabled={preset < minimumEntrantLimit}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function FormatSection({viewModel}: FormSectionProps) {
  const {fields, isDrawLocked, isDraftDiscarded} = viewModel;
  const title = translateMessage('tournamentForm.format');
  return (
    <>
      <SectionHeader title={title} />
      {isDrawLocked ? (
        <Banner
          icon="lock-outline"
          message={translateMessage('tournamentForm.locked')}
        />
      ) : (
        <OptionList
          label={title}
          options={FORMATS.map(value => ({
            value,
            label: formatTournamentFormat(value),
            description: translateMessage(
              `tournamentForm.formatHints.${value}`,
            ),
          }))}
          value={fields.format.field.value}
          onChange={fields.format.field.onChange}
        />
      )}
      {isDraftDiscarded && (
        <Banner
          tone="warning"
          message={translateMessage('tournamentForm.draftDiscarded')}
        />
      )}
      <Card>
        <Stepper
          {...TOURNAMENT_LIMITS.raceTo}
          label={translateMessage('tournamentForm.raceTo')}
          hint={translateMessage('tournamentForm.raceToHint')}
          value={fields.raceTo.field.value}
          onChange={fields.raceTo.field.onChange}
        />
        {!isDrawLocked && (
          <>
            <Divider />
            <EntrantLimitField viewModel={viewModel} />
          </>
        )}
      </Card>
    </>
  );
}
