"""The public page itself, which needs no account."""

import time
from functools import lru_cache
from io import BytesIO

import segno
from flask import Response, make_response, render_template, request, url_for

from cueline.core.access import allow_anonymous
from cueline.core.database import db
from cueline.core.localization import Language
from cueline.pages.rendering import PageBlueprint, get_page_language, render_page
from cueline.public_pages.content import PageContent
from cueline.public_pages.labels import Labels
from cueline.public_pages.league_content import build_league_content
from cueline.public_pages.models import PublicPage
from cueline.public_pages.tournament_content import build_tournament_content
from cueline.tournaments.models import Tournament

blueprint = PageBlueprint("public_pages", __name__)


class PageNotFoundError(Exception):
    """The token was never issued, or has been revoked."""


@blueprint.after_request
def add_page_headers(response: Response) -> Response:
    response.headers["X-Robots-Tag"] = "noindex, nofollow"
    if request.endpoint != "public_pages.static":
        response.headers["Cache-Control"] = "private, no-cache"
    return response


@blueprint.errorhandler(PageNotFoundError)
def show_not_found_page(error: PageNotFoundError) -> Response:
    labels = Labels(get_page_language())
    return render_page("public_pages/not_found.html", 404, title=labels["page_off"], labels=labels)


@blueprint.get("/p/<token>")
@allow_anonymous
def show_page(token: str) -> Response:
    labels = Labels(get_page_language())
    content = build_content(get_page(token), labels)
    return render_page(
        "public_pages/page.html",
        title=content.title,
        content=content,
        labels=labels,
        content_url=url_for(".show_content", token=token, lang=labels.language),
        qr_code_url=url_for(".show_qr_code", token=token),
    )


@blueprint.get("/p/<token>/content")
@allow_anonymous
def show_content(token: str) -> Response:
    """Return the part of the page that its script polls; 304 while it is unchanged."""
    page = get_page(token)
    response = make_response(render_content(page.token, get_page_language(), int(time.time())))
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/p/<token>/qr.svg")
@allow_anonymous
def show_qr_code(token: str) -> Response:
    output = BytesIO()
    segno.make_qr(get_page(token).url).save(output, "svg", border=2, light="white", omitsize=True)
    return Response(output.getvalue(), mimetype="image/svg+xml")


def get_page(token: str) -> PublicPage:
    page = db.session.get(PublicPage, token) if token.isalnum() else None
    if page is None:
        raise PageNotFoundError
    return page


def build_content(page: PublicPage, labels: Labels) -> PageContent:
    if isinstance(page.event, Tournament):
        return build_tournament_content(page.event, labels)
    return build_league_content(page.event, labels)


@lru_cache(maxsize=32)
def render_content(token: str, language: Language, epoch_second: int) -> str:
    """`epoch_second` is part of the cache key, so all viewers share one rendering per second."""
    labels = Labels(language)
    content = build_content(get_page(token), labels)
    return render_template("public_pages/content.html", content=content, labels=labels)
