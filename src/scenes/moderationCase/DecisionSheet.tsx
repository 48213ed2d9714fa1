import {Checkbox} from '@/components/Checkbox';
import {Field} from '@/components/Field';
import {ModerationSheet} from '@/components/ModerationSheet';
import {OptionList} from '@/components/OptionList';
import {SearchChoice} from '@/components/SearchChoice';
import {Text} from '@/components/Text';
import {VoidPreviewSection} from '@/components/VoidPreviewSection';
import type {ModerationAction} from '@/data/api';
import {translateMessage} from '@/i18n';
import {formatCaseSubject} from '@/i18n/moderation';

import {MatchChoice} from './MatchChoice';
import {type DecisionDraft, useDecisionDraft} from './useDecisionDraft';
import type {CaseSectionProps} from './useModerationCaseViewModel';

function FaultyPlayerChoice({draft}: {draft: DecisionDraft}) {
  const label = translateMessage('moderation.case.faultyPlayer');
  const playerOptions = draft.faultyCandidates.map(player => ({
    value: player.id,
    label: player.displayName,
    description: translateMessage('moderation.case.penalty'),
  }));
  const nobodyOption = {
    value: null,
    label: translateMessage('moderation.case.nobody'),
  };
  return (
    <Field label={label}>
      <OptionList<string | null>
        label={label}
        options={
          draft.isVoid ? [...playerOptions, nobodyOption] : playerOptions
        }
        value={draft.faultyPlayerId}
        onChange={draft.setFaultyPlayerId}
      />
    </Field>
  );
}

function ReportChoice({draft}: {draft: DecisionDraft}) {
  return (
    <Field label={translateMessage('moderation.case.reportsToClose')}>
      {draft.otherReports.map(({id, reason}) => (
        <Checkbox
          key={id}
          label={reason ?? translateMessage('moderation.case.anonymousReport')}
          isChecked={draft.reportIds.includes(id)}
          onChange={() => draft.toggleReport(id)}
        />
      ))}
    </Field>
  );
}

export function DecisionSheet({
  detail,
  viewModel,
  action,
}: CaseSectionProps & {action: ModerationAction}) {
  const draft = useDecisionDraft(detail, action);
  const [firstParty] = detail.summary.parties;
  const matchCount = draft.matchIds.length;
  return (
    <ModerationSheet
      action={action}
      label={
        matchCount > 1
          ? translateMessage('moderation.record.voidSelected', {
              count: matchCount,
            })
          : undefined
      }
      isDisabled={!draft.isComplete}
      isLoading={viewModel.isDeciding}
      onSubmit={reason => viewModel.decideCase({...draft.request, reason})}
      onClose={() => viewModel.setAction(undefined)}>
      <Text variant="bodyStrong">{formatCaseSubject(detail.summary)}</Text>
      {draft.canChooseMatches && firstParty && (
        <MatchChoice draft={draft} playerId={firstParty.id} />
      )}
      {matchCount > 0 && <VoidPreviewSection query={draft.previewQuery} />}
      {draft.hasFaultyPlayer && <FaultyPlayerChoice draft={draft} />}
      {draft.otherReports.length > 0 && <ReportChoice draft={draft} />}
      {draft.organizerChoice && (
        <SearchChoice
          {...draft.organizerChoice}
          label={translateMessage('moderation.case.newOrganizer')}
        />
      )}
    </ModerationSheet>
  );
}
