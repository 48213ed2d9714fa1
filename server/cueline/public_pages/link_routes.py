from uuid import UUID

from marshmallow import fields

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.schemas import RequestSchema, ResponseSchema
from cueline.core.transaction import open_transaction
from cueline.public_pages import service
from cueline.public_pages.service import PublicEventType, PublicLink

blueprint = Blueprint("public_links", __name__, url_prefix="/public-link")


class EventQuerySchema(RequestSchema):
    event_type = fields.Enum(PublicEventType, by_value=True, required=True)
    event_id = fields.UUID(required=True)


class PublicLinkSchema(ResponseSchema):
    url = fields.String(allow_none=True)
    can_manage = fields.Boolean()


@blueprint.get("")
@blueprint.query(EventQuerySchema)
@blueprint.response(200, PublicLinkSchema)
def get_public_link(event_type: PublicEventType, event_id: UUID) -> PublicLink:
    """Return the link of an event's public page to its organizer and entrants."""
    return service.get_public_link(service.get_event(event_type, event_id), get_current_user())


@blueprint.put("")
@blueprint.query(EventQuerySchema)
@blueprint.response(200, PublicLinkSchema)
def enable_public_link(event_type: PublicEventType, event_id: UUID) -> PublicLink:
    """Turn on the public page of the caller's event."""
    event, user = service.get_event(event_type, event_id), get_current_user()
    with open_transaction() as transaction:
        service.enable_page(transaction, event, user)
        return service.get_public_link(event, user)


@blueprint.delete("")
@blueprint.query(EventQuerySchema)
@blueprint.response(200, PublicLinkSchema)
def revoke_public_link(event_type: PublicEventType, event_id: UUID) -> PublicLink:
    """Turn off the public page of the caller's event. Turning it on again makes a new link."""
    event, user = service.get_event(event_type, event_id), get_current_user()
    with open_transaction() as transaction:
        service.revoke_page(transaction, event, user)
        return service.get_public_link(event, user)
