"""Client-generated ids, which make the creation of a league or a tournament idempotent."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import func, select

from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText

EVENT_ID_LOCK_KEY = 4

EVENT_ID_CONFLICT = Refusal(
    "event_id_conflict",
    409,
    LocalizedText(
        en="This couldn’t be saved. Close the form and fill it in again.",
        ru="Не удалось сохранить. Закройте форму и заполните её заново.",
    ),
)


class OrganizedEvent(Protocol):
    @property
    def organizer_id(self) -> UUID: ...


Event = TypeVar("Event", bound=OrganizedEvent)


def find_stored_event(
    model: type[Event], event_id: UUID | None, organizer_id: UUID
) -> Event | None:
    """Return the event that an earlier request created, or refuse if another user organizes it.

    `event_id` stays locked until the transaction ends, so a concurrent resend finds the new row.
    """
    if event_id is None:
        return None
    db.session.execute(
        select(func.pg_advisory_xact_lock(EVENT_ID_LOCK_KEY, func.hashtext(str(event_id))))
    )
    event = db.session.get(model, event_id)
    if event is not None and event.organizer_id != organizer_id:
        raise RefusalError(EVENT_ID_CONFLICT)
    return event
