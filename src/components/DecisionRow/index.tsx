import {View} from 'react-native';

import type {AuditEntry, ModerationNotice} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import {formatMatchResult} from '@/i18n/moderation';

import {Column} from '../Column';
import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {ACTION_TRAITS} from '../ModerationSheet/actions';
import {Quote} from '../Quote';
import {Row} from '../Row';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

/** A player's own notice has none of the fields that only moderators may read. */
type Decision = ModerationNotice & Partial<AuditEntry>;

interface DecisionRowProps {
  decision: Decision;
  onPress?: () => void;
}

function formatSubject({
  subjectName,
  player,
  match,
  newOrganizer,
}: Decision): string {
  return [
    [subjectName, player?.displayName].filter(Boolean).join(' · '),
    match && formatMatchResult(match),
    newOrganizer &&
      translateMessage('moderation.audit.newOrganizer', {
        name: newOrganizer.displayName,
      }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function DecisionRow({decision, onPress}: DecisionRowProps) {
  const styles = useStyles();
  const {icon, tone} = ACTION_TRAITS[decision.action];
  const subject = formatSubject(decision);
  const content = (
    <>
      <Row>
        <Icon name={icon} tone={tone} />
        <Column isFlexible>
          <FittedText variant="bodyStrong">
            {translateMessage(`moderationActions.${decision.action}.done`)}
          </FittedText>
          {subject !== '' && <Text variant="small">{subject}</Text>}
          <Text variant="small" tone="mutedText">
            {[
              formatDateTime(decision.createdAt),
              decision.moderator?.displayName,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" tone="mutedText" />}
      </Row>
      <Quote text={decision.reason} />
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
