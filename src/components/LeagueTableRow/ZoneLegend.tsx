import type {TableRow} from '@/data/api';
import {translateMessage} from '@/i18n';

import {Icon} from '../Icon';
import {Row} from '../Row';
import {Text} from '../Text';
import {CHANGE_APPEARANCES, DIVISION_CHANGES} from './movements';

/** Explains the promotion and relegation zones that `rows` have. */
export function ZoneLegend({rows}: {rows: readonly TableRow[]}) {
  const zones = DIVISION_CHANGES.map(change => ({
    ...CHANGE_APPEARANCES[change],
    change,
    count: rows.filter(row => row.movement === change).length,
  })).filter(({count}) => count > 0);
  if (zones.length === 0) {
    return null;
  }
  return (
    <Row gap="lg" isWrapping>
      {zones.map(({change, count, icon, tone}) => (
        <Row key={change} gap="xs">
          <Icon name={icon} tone={tone} size={16} />
          <Text variant="small" tone="mutedText">
            {translateMessage(`leagues.table.${change}`, {count})}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
