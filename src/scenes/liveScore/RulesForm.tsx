import type {ComponentProps} from 'react';

import {Column} from '@/components/Column';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Stepper} from '@/components/Stepper';
import {Text} from '@/components/Text';
import {schemaLimits} from '@/data/api/generated/limits';
import {BREAK_RULES, type MatchRules} from '@/data/liveScore/scoreboard';
import {EXTENSION_SECONDS} from '@/data/liveScore/shotClock';
import {translateMessage} from '@/i18n';
import {getFirstName} from '@/utils/names';

const SHOT_SECONDS_OPTIONS = [0, 30, 45, 60];

interface RulesFormProps {
  rules: MatchRules;
  opponentName: string | undefined;
  minimumRaceTo?: number;
  onChange: (change: Partial<MatchRules>) => void;
}

function RuleChoice<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </Column>
  );
}

export function RulesForm({
  rules,
  opponentName,
  minimumRaceTo = 1,
  onChange,
}: RulesFormProps) {
  return (
    <Column gap="lg">
      <Stepper
        label={translateMessage('liveScore.raceTo')}
        hint={translateMessage('liveScore.raceToHint')}
        value={rules.raceTo}
        minimum={minimumRaceTo}
        maximum={schemaLimits.MatchReportRequest.framesWon.maximum}
        onChange={raceTo => onChange({raceTo})}
      />
      <RuleChoice
        label={translateMessage('liveScore.firstBreak')}
        options={[
          {value: 'own', label: translateMessage('common.you')},
          {
            value: 'opponent',
            label: opponentName
              ? getFirstName(opponentName)
              : translateMessage('liveScore.opponent'),
          },
        ]}
        value={rules.firstBreaker}
        onChange={firstBreaker => onChange({firstBreaker})}
      />
      <RuleChoice
        label={translateMessage('liveScore.nextBreaks')}
        options={BREAK_RULES.map(value => ({
          value,
          label: translateMessage(`liveScore.breakRules.${value}`),
        }))}
        value={rules.breakRule}
        onChange={breakRule => onChange({breakRule})}
      />
      <Column gap="xs">
        <RuleChoice
          label={translateMessage('liveScore.clock.title')}
          options={SHOT_SECONDS_OPTIONS.map(count => ({
            value: count,
            label: translateMessage(
              count ? 'liveScore.clock.seconds' : 'liveScore.clock.off',
              {count},
            ),
          }))}
          value={rules.shotSeconds}
          onChange={shotSeconds => onChange({shotSeconds})}
        />
        {rules.shotSeconds > 0 && (
          <Text variant="small" tone="mutedText">
            {translateMessage('liveScore.clock.extensionHint', {
              count: EXTENSION_SECONDS,
            })}
          </Text>
        )}
      </Column>
    </Column>
  );
}
