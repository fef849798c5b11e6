from typing import Protocol


class ObjectStorage(Protocol):
    """A private blob store. Every method raises `storage_unavailable` when the backend fails."""

    def put_object(self, key: str, content: bytes) -> None:
        """Write atomically: a concurrent reader never sees partial content."""

    def get_object(self, key: str) -> bytes | None:
        """Return None when no object has this key."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every object under `prefix`, which ends with "/". Idempotent."""
