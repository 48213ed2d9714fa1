from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import City
from cueline.core.clock import get_current_time
from cueline.core.database import Base


class Club(Base):
    __tablename__ = "clubs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    tables: Mapped[int | None]
    approved: Mapped[bool] = mapped_column(default=False)
    suggested_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    city: Mapped[City] = relationship()
