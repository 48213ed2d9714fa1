from pathlib import Path

from werkzeug.utils import secure_filename


class DirectoryPhotoStorage:
    """`PhotoStorage` that keeps one file per key in `directory`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save(self, key: str, content: bytes) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        self._get_path(key).write_bytes(content)

    def load(self, key: str) -> bytes | None:
        path = self._get_path(key)
        return path.read_bytes() if path.is_file() else None

    def delete(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self._directory / secure_filename(key)
