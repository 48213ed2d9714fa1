from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from cueline.accounts.models import City, User
from cueline.core.clock import get_current_time
from cueline.core.database import Base


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    name_key: Mapped[str] = mapped_column(default="")
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    address: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(index=True)
    lng: Mapped[float | None]
    tables: Mapped[int | None]
    approved: Mapped[bool] = mapped_column(default=False)
    suggested_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    distance_km: Mapped[float | None] = query_expression()
    """Loaded only by the query for nearby clubs."""

    city: Mapped[City] = relationship()
    suggested_by: Mapped[User | None] = relationship()
