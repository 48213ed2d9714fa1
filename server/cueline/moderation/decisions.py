"""The decision that closes a case."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from cueline.accounts.models import User
from cueline.accounts.users import get_visible_user, load_users
from cueline.clubs.models import Club
from cueline.clubs.service import approve_club, reject_club
from cueline.core.clock import get_current_time
from cueline.core.database import db, get_row
from cueline.core.errors import RefusalError
from cueline.core.results_lock import lock_results
from cueline.league_management.service import cancel_league, reassign_league
from cueline.leagues.models import LeagueGroup
from cueline.matches.models import ConfirmationMethod, Match
from cueline.moderation import errors, notifications
from cueline.moderation.audit import ActionContext, is_club_decided, record_action
from cueline.moderation.cases import Case, get_case
from cueline.moderation.match_actions import lock_moderated_matches, void_matches
from cueline.moderation.models import CaseKind
from cueline.moderation.models import ModerationAction as Action
from cueline.moderation.sanctions import apply_player_action, list_player_actions
from cueline.notifications.service import notify_user, notify_users
from cueline.ratings.models import ReputationReason
from cueline.ratings.reputation import add_reputation
from cueline.reports.models import ReportStatus
from cueline.results.confirmation import apply_confirmation
from cueline.results.voiding import VOIDABLE_STATUSES
from cueline.tournaments.access import lock_tournament
from cueline.tournaments.models import Tournament
from cueline.tournaments.service import cancel_tournament, reassign_tournament

ACTIONS_BY_KIND = {
    CaseKind.DISPUTE: [Action.UPHOLD_DISPUTE, Action.VOID_MATCH, Action.DISMISS_DISPUTE],
    CaseKind.HELD_MATCH: [Action.CONFIRM_MATCH, Action.VOID_MATCH],
    CaseKind.CLUB: [Action.APPROVE_CLUB, Action.REJECT_CLUB],
    CaseKind.LEAGUE: [Action.REASSIGN_EVENT, Action.CANCEL_EVENT],
    CaseKind.TOURNAMENT: [Action.REASSIGN_EVENT, Action.CANCEL_EVENT],
}
REPORT_SANCTIONS = (Action.WARN, Action.SUSPEND)
PROFILE_SANCTIONS = (Action.REMOVE_PHOTO, Action.REMOVE_NAME)


@dataclass(frozen=True)
class Decision:
    action: Action
    player_id: UUID | None = None
    """The party at fault in a report, or the new organizer of an event."""
    match_ids: Sequence[UUID] = ()
    """The matches to void for a report; by default the reported match."""
    report_ids: Sequence[UUID] | None = None
    """The other reports of the case that describe the same incident; by default all."""


def list_case_actions(case: Case) -> list[Action]:
    if case.is_own or not case.is_open:
        return []
    if case.kind in ACTIONS_BY_KIND:
        return ACTIONS_BY_KIND[case.kind]
    is_profile_report = case.kind is CaseKind.REPORT and case.match is None
    sanctions = REPORT_SANCTIONS + (PROFILE_SANCTIONS if is_profile_report else ())
    applicable_actions = {action for party in case.parties for action in list_player_actions(party)}
    can_void = case.match is None or case.match.status in VOIDABLE_STATUSES
    return [
        *([Action.VOID_MATCH] if can_void else []),
        *(action for action in sanctions if action in applicable_actions),
        Action.DISMISS_REPORT,
    ]


def decide_case(context: ActionContext, kind: CaseKind, case_id: UUID, decision: Decision) -> None:
    """Close the case. The exclusive lock makes a second moderator find it already closed."""
    lock_results(is_replay=True)
    db.session.expire_all()
    if kind is CaseKind.CLUB and is_club_decided(case_id):
        raise RefusalError(errors.CASE_CLOSED)
    case = get_case(context.moderator, kind, case_id)
    if case.is_own:
        raise RefusalError(errors.OWN_CASE)
    if not case.is_open:
        raise RefusalError(errors.CASE_CLOSED)
    if decision.action not in list_case_actions(case):
        raise RefusalError(errors.ACTION_UNAVAILABLE)
    if case.reports:
        decide_reports(context, case, decision)
    elif case.club is not None:
        decide_club(context, case.club, decision.action)
    elif case.event is not None:
        decide_event(context, case.event, decision)
    else:
        decide_result(context, lock_moderated_matches(context, [case.id])[0], decision.action)


def decide_result(context: ActionContext, match: Match, action: Action) -> None:
    """Decide a disputed or held result. The party against whom a dispute ends is told why."""
    losing_party_id = {
        Action.UPHOLD_DISPUTE: match.reporter_id,
        Action.DISMISS_DISPUTE: match.confirmer_id,
    }.get(action)
    if action in (Action.DISMISS_DISPUTE, Action.CONFIRM_MATCH):
        apply_confirmation(context.transaction, match, ConfirmationMethod.MODERATOR)
        record_action(context, action, player_id=losing_party_id, match_id=match.id)
    else:
        void_matches(context, [match], action, losing_party_id)
    if losing_party_id is not None:
        if action is Action.UPHOLD_DISPUTE:
            add_reputation([losing_party_id], ReputationReason.DISPUTE_UPHELD, match.id)
        notifications.notify_player(context, action, get_row(User, losing_party_id))


def decide_reports(context: ActionContext, case: Case, decision: Decision) -> None:
    match_id = case.match.id if case.match else None
    if decision.action is Action.DISMISS_REPORT:
        player_id = None if case.match else case.party_ids[0]
        record_action(context, decision.action, player_id=player_id, match_id=match_id)
        close_reports(context, case, decision, ReportStatus.DISMISSED)
        return
    player_id = resolve_faulty_player_id(case, decision)
    if decision.action is Action.VOID_MATCH:
        void_matches(
            context, lock_case_matches(context, case, decision), faulty_player_id=player_id
        )
        if player_id is not None:
            notifications.notify_player(context, decision.action, get_row(User, player_id))
    elif player_id is None:
        raise RefusalError(errors.PLAYER_REQUIRED)
    else:
        apply_player_action(context, decision.action, player_id, match_id)
    if player_id is not None:
        add_reputation([player_id], ReputationReason.REPORT_ACTIONED, match_id or case.id)
    close_reports(context, case, decision, ReportStatus.ACTIONED)


def resolve_faulty_player_id(case: Case, decision: Decision) -> UUID | None:
    """Return the named party; by default the only one for a sanction, and nobody for a void."""
    if decision.player_id is None:
        has_default = decision.action is not Action.VOID_MATCH and len(case.party_ids) == 1
        return case.party_ids[0] if has_default else None
    if decision.player_id not in case.party_ids:
        raise RefusalError(errors.PLAYER_REQUIRED)
    return decision.player_id


def lock_case_matches(context: ActionContext, case: Case, decision: Decision) -> list[Match]:
    match_ids = decision.match_ids or ([case.match.id] if case.match else [])
    matches = lock_moderated_matches(context, match_ids)
    party_ids = set(case.party_ids)
    if not matches or any(party_ids.isdisjoint(match.player_ids) for match in matches):
        raise RefusalError(errors.MATCHES_REQUIRED)
    return matches


def close_reports(
    context: ActionContext, case: Case, decision: Decision, status: ReportStatus
) -> None:
    reports = [
        report
        for report in case.reports
        if decision.report_ids is None or report.id in (case.id, *decision.report_ids)
    ]
    for report in reports:
        report.status = status
        report.closed_at = get_current_time()
    reporters = load_users({report.reporter_id for report in reports if report.reporter_id})
    is_actioned = status is ReportStatus.ACTIONED
    notify_users(
        context.transaction,
        list(reporters.values()),
        notifications.REPORT_REVIEWED,
        "inbox",
        outcome=notifications.REPORT_ACTIONED if is_actioned else notifications.REPORT_DISMISSED,
    )


def decide_club(context: ActionContext, club: Club, action: Action) -> None:
    author = club.suggested_by
    record_action(
        context, action, player_id=club.suggested_by_id, club_id=club.id, subject_name=club.name
    )
    if action is Action.APPROVE_CLUB:
        approve_club(context.transaction, club)
        template, path = notifications.CLUB_APPROVED, f"clubs/{club.id}"
    else:
        reject_club(context.transaction, club)
        template, path = notifications.CLUB_REJECTED, "clubs"
    if author is not None:
        notify_user(
            context.transaction, author, template, path, club=club.name, reason=context.reason
        )


def decide_event(
    context: ActionContext, event: LeagueGroup | Tournament, decision: Decision
) -> None:
    transaction = context.transaction
    is_reassigned = decision.action is Action.REASSIGN_EVENT
    organizer = get_new_organizer(context, decision) if is_reassigned else None
    record_action(
        context,
        decision.action,
        player_id=event.organizer_id,
        new_organizer_id=organizer.id if organizer else None,
        subject_name=event.name,
    )
    notify_user(
        transaction,
        get_row(User, event.organizer_id),
        notifications.EVENT_REASSIGNED if is_reassigned else notifications.EVENT_CANCELLED,
        "inbox",
        event=event.name,
        reason=context.reason,
    )
    if isinstance(event, LeagueGroup):
        if organizer is None:
            cancel_league(transaction, event.id)
        else:
            reassign_league(transaction, event.id, organizer)
    elif organizer is None:
        cancel_tournament(transaction, lock_tournament(event.id))
    else:
        reassign_tournament(transaction, lock_tournament(event.id), organizer)


def get_new_organizer(context: ActionContext, decision: Decision) -> User:
    if decision.player_id is None:
        raise RefusalError(errors.PLAYER_REQUIRED)
    if decision.player_id == context.moderator.id:
        raise RefusalError(errors.OWN_CASE)
    return get_visible_user(decision.player_id)
