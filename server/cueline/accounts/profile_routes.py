import re
from typing import Any

from flask import Response, request
from flask_smorest.fields import Upload
from werkzeug.datastructures import FileStorage

from cueline.accounts import profiles
from cueline.accounts.authentication import get_current_user
from cueline.accounts.models import User
from cueline.accounts.photo_processing import MAX_PHOTO_BYTES, PHOTO_TOO_LARGE, process_photo
from cueline.accounts.schemas import AccountSchema, CityChoiceSchema, DisplayName, parse_city_choice
from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.config import MAX_BODY_BYTES
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.rate_limits import limiter
from cueline.core.schemas import RequestSchema
from cueline.core.transaction import open_transaction

MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MAX_BODY_BYTES
PHOTO_KEY_PATTERN = re.compile(r"[0-9a-f]{32}\.jpg")
PHOTO_CACHE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("profile", __name__)


class ProfileRequestSchema(CityChoiceSchema):
    display_name = DisplayName()


class PhotoRequestSchema(RequestSchema):
    photo = Upload(required=True)


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.endpoint == "profile.upload_photo":
        request.max_content_length = MAX_UPLOAD_BYTES
        if (request.content_length or 0) > MAX_UPLOAD_BYTES:
            raise RefusalError(PHOTO_TOO_LARGE)


@blueprint.patch("/me")
@blueprint.body(ProfileRequestSchema)
@blueprint.response(200, AccountSchema)
def update_profile(**data: Any) -> User:
    """Change the caller's name, city or both."""
    user = get_current_user()
    with open_transaction() as transaction:
        city = parse_city_choice(data)
        profiles.update_profile(transaction, user, data.get("display_name"), city)
    return user


@blueprint.put("/me/photo")
@limiter.limit("20 per hour")
@blueprint.arguments(PhotoRequestSchema, location="files", as_kwargs=True)
@blueprint.response(200, AccountSchema)
def upload_photo(photo: FileStorage) -> User:
    """Replace the caller's photo with a JPEG, PNG or WebP of up to 5 MB and 16 megapixels."""
    user = get_current_user()
    content = process_photo(photo.read())
    with open_transaction() as transaction:
        profiles.set_photo(transaction, user, content)
    return user


@blueprint.delete("/me/photo")
@blueprint.response(200, AccountSchema)
def remove_photo() -> User:
    """Remove the caller's photo."""
    user = get_current_user()
    with open_transaction() as transaction:
        profiles.remove_photo(transaction, user)
    return user


@blueprint.get("/photos/<key>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
@allow_anonymous
def get_photo(key: str) -> Response:
    """Return a photo. An image view sends no token, so the unguessable key grants the access."""
    if not PHOTO_KEY_PATTERN.fullmatch(key):
        raise RefusalError(NOT_FOUND)
    response = Response(profiles.load_photo(key), mimetype="image/jpeg")
    response.headers["Cache-Control"] = f"private, max-age={PHOTO_CACHE_SECONDS}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
