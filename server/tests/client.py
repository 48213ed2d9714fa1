from flask.testing import FlaskClient

from cueline.accounts.sessions import create_session
from cueline.core.database import db


class ApiClient(FlaskClient):
    """Test client whose requests take `user=` and get a database session of their own."""

    def create_headers(self, user):
        access_token = create_session(user).access_token
        db.session.commit()
        return {"Authorization": f"Bearer {access_token}"}

    def open(self, *args, user=None, **kwargs):
        if user is not None:
            kwargs["headers"] = {**self.create_headers(user), **kwargs.get("headers", {})}
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response
