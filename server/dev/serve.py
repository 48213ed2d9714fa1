"""Serve the development API on loopback: `python -m dev.serve`."""

from gevent import monkey


def serve_api() -> None:
    # gevent must patch the standard library before the application imports it.
    monkey.patch_all()

    from cueline.accounts.sockets import start_session_checks
    from dev.app import create_app
    from dev.settings import API_PORT

    app = create_app()
    start_session_checks(app)
    app.extensions["socketio"].run(app, host="127.0.0.1", port=API_PORT)


if __name__ == "__main__":
    serve_api()
