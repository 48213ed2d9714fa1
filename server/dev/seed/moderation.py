"""Sam's suspension, a few past decisions, and an open case of every kind."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from cueline.accounts.cities import CityChoice
from cueline.core.transaction import Transaction
from cueline.leagues.entries import join_group
from cueline.leagues.groups import create_group
from cueline.leagues.seasons import SeasonSettings
from cueline.matches.models import Match
from cueline.moderation.audit import ActionContext
from cueline.moderation.decisions import Decision, decide_case
from cueline.moderation.models import CaseKind, ModerationAction
from cueline.moderation.sanctions import apply_player_action
from cueline.reports.models import ReportTargetType
from cueline.reports.service import create_report
from cueline.results.responses import confirm_match, dispute_match
from cueline.rules.brackets.layout import TournamentFormat
from cueline.rules.game_types import GameType
from cueline.tournaments.entries import register_user
from cueline.tournaments.models import TournamentScope
from cueline.tournaments.service import create_tournament
from dev.seed.context import SeedContext
from dev.seed.matches import report_win
from dev.seed.players import add_user

EVENT_ENTRANT_KEYS = ("omar", "ellie", "yuki", "amara", "chloe")


def seed_moderation(context: SeedContext) -> None:
    last_match = seed_one_sided_matches(context)
    seed_past_decisions(context)
    seed_sam_events(context)
    seed_open_cases(context, last_match)
    reason = "Recorded results against one opponent that the club says were never played."
    with open_past_action(context, timedelta(hours=26), reason) as action:
        apply_player_action(action, ModerationAction.SUSPEND, context.users["sam"].id)


@contextmanager
def open_past_action(context: SeedContext, age: timedelta, reason: str) -> Iterator[ActionContext]:
    with context.open_past_transaction(age) as transaction:
        yield ActionContext(transaction, context.users["max"], reason)


def seed_one_sided_matches(context: SeedContext) -> Match:
    """Have Sam beat Liam often enough for a system report, and return the last match."""
    sam, liam = context.users["sam"], context.users["liam"]
    for index in range(10):
        with context.open_past_transaction(timedelta(days=28 - 2.75 * index)) as transaction:
            match = report_win(transaction, sam, liam, (5, index % 2))
            confirm_match(transaction, liam, match.id)
    return match


def create_dispute(
    context: SeedContext, transaction: Transaction, user_keys: tuple[str, str], reason: str
) -> Match:
    reporter, disputer = (context.users[key] for key in user_keys)
    match = report_win(transaction, reporter, disputer, (5, 3))
    return dispute_match(transaction, disputer, match.id, reason)


def seed_past_decisions(context: SeedContext) -> None:
    with context.open_past_transaction(timedelta(days=41)) as transaction:
        reason = "We stopped at 3–3 when the club closed. This match was never finished."
        match = create_dispute(context, transaction, ("marcus", "grace"), reason)
    reason = "The club confirms that the match was not finished."
    with open_past_action(context, timedelta(days=40), reason) as action:
        decide_case(action, CaseKind.DISPUTE, match.id, Decision(ModerationAction.UPHOLD_DISPUTE))
        apply_player_action(action, ModerationAction.WARN, context.users["marcus"].id)
    reason = "Record a match only after it has really been played."
    with open_past_action(context, timedelta(days=12), reason) as action:
        apply_player_action(action, ModerationAction.WARN, context.users["sam"].id)


def seed_sam_events(context: SeedContext) -> None:
    sam = context.users["sam"]
    start_time = context.current_time + timedelta(days=18)
    with context.open_past_transaction(timedelta(days=9)) as transaction:
        group = create_group(
            transaction,
            sam,
            name="Armley Sunday Ladder",
            description="Relaxed Sunday afternoon frames.",
            game_type=GameType.POOL,
            division_count=1,
            settings=SeasonSettings(
                start_time.date(), start_time.date() + timedelta(days=90), 2, 2
            ),
        )
        tournament = create_tournament(
            transaction,
            sam,
            name="Armley Knockout",
            game_type=GameType.POOL,
            format=TournamentFormat.SINGLE_ELIM,
            scope=TournamentScope.LOCAL,
            max_entrants=16,
            starts_at=start_time.replace(hour=13, minute=0, second=0, microsecond=0),
        )
        for key in EVENT_ENTRANT_KEYS:
            join_group(transaction, group, context.users[key])
            register_user(transaction, tournament, context.users[key])


def seed_open_cases(context: SeedContext, reported_match: Match) -> None:
    users = context.users
    with context.open_past_transaction(timedelta(days=3)):
        reason = "I was in the club that night, and neither of them came in."
        create_report(users["ben"], ReportTargetType.MATCH, reported_match.id, reason)
        add_user(context, "Victor Lane", CityChoice("Leds", None, "GB", "Europe/London"))
    with context.open_past_transaction(timedelta(hours=50)) as transaction:
        reason = "The score is the wrong way round. I won 5–3, and Katie at the bar saw it."
        create_dispute(context, transaction, ("marcus", "rui"), reason)
    with context.open_past_transaction(timedelta(hours=30)) as transaction:
        report_win(transaction, users["sam"], users["freya"], (5, 1))
    for key, hours, reason in (
        ("imogen", 22, "He accepted two invites, never turned up, and was rude when I asked why."),
        ("hassan", 6, "Shouted at me across the table and walked out in the middle of a frame."),
    ):
        with context.open_past_transaction(timedelta(hours=hours)):
            create_report(users[key], ReportTargetType.USER, users["kieran"].id, reason)
