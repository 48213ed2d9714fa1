"""Settings of development and test runs, from the environment and the project's `.env`."""

import os
from pathlib import Path

from dotenv import load_dotenv

from cueline.core.config import Config, build_config

SERVER_DIRECTORY = Path(__file__).parent.parent

load_dotenv(SERVER_DIRECTORY.parent / ".env")

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost:5432/cueline")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
API_PORT = int(os.environ.get("API_PORT", "5050"))


def build_development_config(database_url: str = DATABASE_URL) -> Config:
    return build_config(
        database_url=database_url,
        redis_url=REDIS_URL,
        secret_key="development-only-secret-key-0123456789",
        public_url=f"http://localhost:{API_PORT}",
        operator_contact="hello@cueline.test",
    ) | {"RATELIMIT_STORAGE_URI": "memory://", "RATELIMIT_STORAGE_OPTIONS": {}}
