from cueline.accounts.authentication import get_current_user
from cueline.achievements import progress, schemas
from cueline.achievements.definitions import AchievementCode
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction

blueprint = Blueprint("achievements", __name__, url_prefix="/me/achievements")


@blueprint.get("")
@blueprint.response(200, build_page_schema(schemas.AchievementSchema))
def list_achievements() -> Page[progress.AchievementProgress]:
    """List every achievement, earned or locked, with the caller's progress."""
    return Page(progress.list_achievement_progress(get_current_user()))


@blueprint.post("/seen")
@blueprint.body(schemas.SeenAchievementsRequestSchema)
@blueprint.response(204)
def mark_achievements_seen(codes: list[AchievementCode]) -> None:
    """Record that the app has revealed these achievements, so that no phone does it again."""
    with open_transaction():
        progress.mark_achievements_revealed(get_current_user(), codes)
