import {Card} from '@/components/Card';
import {Stepper} from '@/components/Stepper';
import type {TournamentMatch} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {formatSideName} from '@/i18n/brackets';

import type {Score} from './decision';

interface ScoreSteppersProps {
  match: TournamentMatch;
  value: Score;
  onChange: (score: Score) => void;
}

const FRAME_LIMITS = schemaLimits.TournamentResultRequest.framesA;

export function ScoreSteppers({match, value, onChange}: ScoreSteppersProps) {
  return (
    <Card>
      <Stepper
        {...FRAME_LIMITS}
        label={formatSideName(match.sideA)}
        value={value.framesA}
        onChange={framesA => onChange({...value, framesA})}
      />
      <Stepper
        {...FRAME_LIMITS}
        label={formatSideName(match.sideB)}
        value={value.framesB}
        onChange={framesB => onChange({...value, framesB})}
      />
    </Card>
  );
}
