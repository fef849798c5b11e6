import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from visitail.storage.errors import translate_backend_errors


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    @translate_backend_errors(OSError)
    def put_object(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)

    @translate_backend_errors(OSError)
    def get_object(self, key: str) -> bytes | None:
        try:
            return (self._root_directory / key).read_bytes()
        except FileNotFoundError:
            return None

    @translate_backend_errors(OSError)
    def delete_prefix(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / prefix)
