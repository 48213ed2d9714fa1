import type {SeasonSettings} from '@/data/leagues/seasonSettings';
import {translateMessage} from '@/i18n';
import {formatIsoDate, parseIsoDate} from '@/utils/isoDates';

import {Card} from '../Card';
import {DateTimeField} from '../DateTimeField';
import {Stepper} from '../Stepper';

interface SeasonSettingsFieldsProps {
  value: SeasonSettings;
  onChange: (settings: SeasonSettings) => void;
  endDateError?: string;
  isStarted?: boolean;
  /** The movement counts that apply. A top division has no `promoteCount`. */
  countNames: readonly ('promoteCount' | 'relegateCount')[];
  countLimits: {minimum: number; maximum: number};
}

export function SeasonSettingsFields({
  value,
  onChange,
  endDateError,
  isStarted = false,
  countNames,
  countLimits,
}: SeasonSettingsFieldsProps) {
  return (
    <>
      <DateTimeField
        mode="date"
        label={translateMessage('leagueConsole.settings.startDate')}
        hint={
          isStarted
            ? translateMessage('leagueConsole.settings.startLocked')
            : undefined
        }
        isDisabled={isStarted}
        value={parseIsoDate(value.startDate)}
        onChange={date => onChange({...value, startDate: formatIsoDate(date)})}
      />
      <DateTimeField
        mode="date"
        label={translateMessage('leagueConsole.settings.endDate')}
        hint={translateMessage('leagueConsole.settings.endHint')}
        error={endDateError}
        minimumDate={new Date()}
        value={parseIsoDate(value.endDate)}
        onChange={date => onChange({...value, endDate: formatIsoDate(date)})}
      />
      {countNames.length > 0 && (
        <Card>
          {countNames.map(name => (
            <Stepper
              {...countLimits}
              key={name}
              label={translateMessage(`leagueConsole.settings.${name}`)}
              value={value[name]}
              onChange={count => onChange({...value, [name]: count})}
            />
          ))}
        </Card>
      )}
    </>
  );
}
