"""Production processes that reach PostgreSQL, Redis and SMTP only through the tests' proxies.

All tests share the processes, so each one also proves recovery from the faults before it.
"""

from contextlib import closing, contextmanager
from urllib.parse import urlsplit

import pytest
from redis import Redis
from sqlalchemy import make_url

from dev.databases import connect_to_server
from dev.processes import LOOPBACK_HOST, ApiProcess, ServerProcess, build_production_environment
from dev.settings import REDIS_URL
from tests.faults.clients import TIMEOUT_SECONDS, RecordingSocket, read_log_entries, send_request
from tests.faults.mailbox import Mailbox
from tests.faults.proxy import FaultProxy
from tests.waiting import wait_until


@pytest.fixture(scope="package")
def mailbox():
    mailbox = Mailbox()
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture(scope="package")
def mail_proxy(mailbox):
    with closing(FaultProxy(mailbox.address)) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def database_proxy(database_url):
    with connect_to_server(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    address = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
    with closing(FaultProxy(address)) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy(app):
    url = urlsplit(REDIS_URL)
    with closing(FaultProxy((url.hostname, url.port or 6379))) as proxy:
        yield proxy
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{app.config['REDIS_PREFIX']}*"):
            redis.delete(key)


@pytest.fixture(autouse=True)
def restore_proxies(services, mailbox, mail_proxy, database_proxy, redis_proxy):
    yield
    mailbox.is_refusing = False
    for proxy in (mail_proxy, database_proxy, redis_proxy):
        proxy.restore()


@pytest.fixture(scope="package")
def environment(app, database_url, mail_proxy, database_proxy, redis_proxy, tmp_path_factory):
    # Without TLS the proxy can recognize a COMMIT.
    proxied_database_url = make_url(database_url).set(
        host=LOOPBACK_HOST, port=database_proxy.port, query={"sslmode": "disable"}
    )
    redis_url = urlsplit(REDIS_URL)
    credentials = "".join(redis_url.netloc.rpartition("@")[:2])
    return build_production_environment(
        proxied_database_url.render_as_string(hide_password=False),
        tmp_path_factory.mktemp("photos"),
    ) | {
        "SECRET_KEY": app.config["SECRET_KEY"],
        "DATABASE_TIMEOUT_SECONDS": "3",
        "REDIS_URL": f"redis://{credentials}{LOOPBACK_HOST}:{redis_proxy.port}{redis_url.path}",
        "MAIL_PORT": str(mail_proxy.port),
        "PROXY_COUNT": "1",
    }


@contextmanager
def run_api(environment, tmp_path_factory):
    process = ApiProcess(environment, tmp_path_factory.mktemp("api") / "log")
    try:
        send_request(process, "GET", "/health")
        yield process
    finally:
        process.kill()


@pytest.fixture(scope="package")
def api(environment, tmp_path_factory):
    with run_api(environment, tmp_path_factory) as process:
        yield process


@pytest.fixture(scope="package")
def other_api(environment, tmp_path_factory):
    with run_api(environment, tmp_path_factory) as process:
        yield process


@pytest.fixture(scope="package")
def worker(environment, tmp_path_factory):
    command = "celery --quiet -A cueline.worker worker --concurrency 1"
    options = ["--without-gossip", "--without-mingle", "--hostname", "faults"]
    # Celery warns in plain text when it runs as root, as it does in CI.
    process = ServerProcess(
        [*command.split(), *options],
        environment | {"PYTHONWARNINGS": "ignore"},
        tmp_path_factory.mktemp("worker") / "log",
    )
    try:
        wait_until(lambda: read_log_entries(process, logger="celery.apps.worker"), TIMEOUT_SECONDS)
        yield process
    finally:
        process.kill()


@pytest.fixture
def create_socket():
    sockets = []

    def create_recording_socket():
        sockets.append(RecordingSocket())
        return sockets[-1]

    yield create_recording_socket
    for socket in sockets:
        socket.disconnect()


@pytest.fixture
def user_headers(client, user):
    return client.create_headers(user)


@pytest.fixture
def opponent_headers(client, opponent):
    return client.create_headers(opponent)
