from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.home.schemas import HomeSchema
from cueline.home.service import Home, build_home

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@blueprint.response(200, HomeSchema)
def get_home() -> Home:
    """Return the caller's ratings, what waits for them, and followed players' results."""
    return build_home(get_current_user())
