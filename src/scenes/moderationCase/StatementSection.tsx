import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon} from '@/components/Icon';
import {Quote} from '@/components/Quote';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {CaseSummary, PlayerSummary} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';

interface Statement {
  key: string;
  title: string;
  time: string;
  text: string | null;
  /** Absent for a report, whose author stays anonymous. */
  author?: PlayerSummary;
}

function listResultStatements({
  match,
  parties,
  disputeReason,
}: CaseSummary): Statement[] {
  const steps = [
    {
      key: 'reportedBy',
      authorId: match?.reporterId,
      time: match?.reportedAt,
      text: null,
    },
    {
      key: 'disputedBy',
      authorId: match?.confirmerId,
      time: match?.disputedAt,
      text: disputeReason,
    },
  ] as const;
  return steps.flatMap(({key, authorId, time, text}) => {
    const author = parties.find(({id}) => id === authorId);
    if (!author || !time) {
      return [];
    }
    const title = translateMessage(`moderation.case.${key}`, {
      name: author.displayName,
    });
    return [{key, title, time, text, author}];
  });
}

function listReportStatements({reports}: CaseSummary): Statement[] {
  return reports
    .filter(({trigger}) => trigger === null)
    .map(report => ({
      key: report.id,
      title: translateMessage('moderation.case.anonymousReport'),
      time: report.createdAt,
      text: report.reason,
    }));
}

export function StatementSection({summary}: {summary: CaseSummary}) {
  const statements = [
    ...listResultStatements(summary),
    ...listReportStatements(summary),
  ];
  if (statements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('moderation.case.statements')} />
      <Card>
        {statements.map(({key, title, time, text, author}) => (
          <Column key={key} gap="sm">
            <Row>
              {author ? (
                <Avatar player={author} size={32} />
              ) : (
                <Icon name="incognito-circle" size={32} tone="mutedText" />
              )}
              <Column isFlexible>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="small" tone="mutedText">
                  {formatDateTime(time)}
                </Text>
              </Column>
            </Row>
            <Quote text={text} />
          </Column>
        ))}
      </Card>
    </>
  );
}
