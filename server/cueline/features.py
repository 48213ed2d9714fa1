"""Everything that the features contribute to the application."""

from datetime import timedelta
from typing import Any

import click
from flask import Blueprint

from cueline.accounts import auth_routes, profile_routes
from cueline.accounts import commands as account_commands
from cueline.accounts import routes as account_routes
from cueline.accounts import tasks as account_tasks
from cueline.achievements import routes as achievement_routes
from cueline.clubs import commands as club_commands
from cueline.clubs import routes as club_routes
from cueline.core import health
from cueline.home import routes as home_routes
from cueline.invites import routes as invite_routes
from cueline.invites import tasks as invite_tasks
from cueline.league_management import console_routes as league_console_routes
from cueline.league_management import routes as league_routes
from cueline.league_management import tasks as league_tasks
from cueline.moderation import routes as moderation_routes
from cueline.notifications import routes as notification_routes
from cueline.notifications import tasks as notification_tasks
from cueline.pages import routes as page_routes
from cueline.players import routes as player_routes
from cueline.privacy import routes as privacy_routes
from cueline.privacy import tasks as privacy_tasks
from cueline.public_pages import link_routes as public_link_routes
from cueline.public_pages import page_routes as public_page_routes
from cueline.ratings import commands as rating_commands
from cueline.reports import routes as report_routes
from cueline.results import routes as result_routes
from cueline.results import tasks as result_tasks
from cueline.results import tournament_routes as tournament_result_routes
from cueline.stats import routes as stats_routes
from cueline.stats import tasks as stats_tasks
from cueline.tournaments import bracket_routes, entry_routes
from cueline.tournaments import routes as tournament_routes
from cueline.tournaments import tasks as tournament_tasks

API_BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    account_routes.account_blueprint,
    account_routes.city_blueprint,
    profile_routes.blueprint,
    privacy_routes.blueprint,
    public_link_routes.blueprint,
    club_routes.blueprint,
    notification_routes.inbox_blueprint,
    notification_routes.push_blueprint,
    result_routes.blueprint,
    report_routes.blueprint,
    moderation_routes.moderation_blueprint,
    moderation_routes.reputation_blueprint,
    achievement_routes.blueprint,
    stats_routes.blueprint,
    home_routes.blueprint,
    invite_routes.blueprint,
    league_routes.blueprint,
    league_console_routes.blueprint,
    player_routes.player_blueprint,
    player_routes.ranking_blueprint,
    tournament_routes.blueprint,
    entry_routes.blueprint,
    bracket_routes.blueprint,
    bracket_routes.score_blueprint,
    tournament_result_routes.blueprint,
]

# HTML pages, which are not part of the OpenAPI document.
PAGE_BLUEPRINTS: list[Blueprint] = [
    page_routes.blueprint,
    public_page_routes.blueprint,
]

COMMANDS: list[click.Command] = [
    account_commands.grant_moderator,
    club_commands.import_clubs,
    rating_commands.verify_ratings,
]

INTERVAL_BY_PERIODIC_TASK: dict[Any, timedelta] = {
    account_tasks.delete_expired_credentials: timedelta(hours=1),
    invite_tasks.expire_overdue_invites: timedelta(minutes=5),
    league_tasks.close_due_seasons: timedelta(minutes=5),
    privacy_tasks.purge_deleted_accounts: timedelta(hours=1),
    notification_tasks.delete_old_notifications: timedelta(hours=1),
    result_tasks.auto_confirm_matches: timedelta(minutes=1),
    result_tasks.expire_scheduled_matches: timedelta(hours=1),
    result_tasks.remind_unopened_results: timedelta(minutes=10),
    stats_tasks.renew_history_snapshots: timedelta(minutes=1),
    tournament_tasks.call_scheduled_matches: timedelta(minutes=1),
}
