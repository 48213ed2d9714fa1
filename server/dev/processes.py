"""Production processes on loopback, for the fault tests and the benchmarks."""

import os
import secrets
import signal
import socket
import subprocess
import sys
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path

from dev.settings import REDIS_URL, SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"


def build_production_environment(database_url: str, photo_directory: Path) -> dict[str, str]:
    """Return valid production settings. Override `MAIL_PORT` before starting a worker."""
    return {
        "SECRET_KEY": secrets.token_hex(32),
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "PUBLIC_URL": f"http://{LOOPBACK_HOST}",
        "OPERATOR_CONTACT": "hello@cueline.test",
        "PHOTO_DIRECTORY": str(photo_directory),
        "MAIL_SERVER": LOOPBACK_HOST,
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "Cueline <codes@cueline.test>",
    }


class ServerProcess:
    """`python -m <arguments>` in a process group of its own, with its output in `log_path`."""

    def __init__(
        self,
        arguments: list[str],
        environment: Mapping[str, str],
        log_path: Path,
        inherited_descriptors: tuple[int, ...] = (),
    ) -> None:
        self.log_path = log_path
        with log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **environment},
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                pass_fds=inherited_descriptors,
                start_new_session=True,
            )
        self.pid = self._process.pid

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self._process.wait()


class ApiProcess(ServerProcess):
    """gunicorn on a free port, which queues requests until a worker has started."""

    def __init__(
        self,
        environment: Mapping[str, str],
        log_path: Path,
        *,
        worker_count: int = 1,
        application: str = "cueline.wsgi:app",
    ) -> None:
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            self.url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
            options = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"]
            arguments = ["gunicorn", *options, application]
            super().__init__(arguments, environment, log_path, (listener.fileno(),))
