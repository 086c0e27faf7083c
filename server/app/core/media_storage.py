import os
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread


def get_media_path(media_directory: Path, remote_key: str) -> Path:
    return media_directory / remote_key


async def write_media_file(media_directory: Path, remote_key: str, content: bytes) -> None:
    """On return the file is on disk. Its final name never refers to partial content."""
    path = get_media_path(media_directory, remote_key)
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "xb") as file:
            await file.write(content)
        await to_thread.run_sync(commit_file, temporary_path, path, media_directory)
    except OSError:
        with suppress(OSError):
            await aiofiles.os.remove(temporary_path)
        raise


def commit_file(temporary_path: Path, path: Path, media_directory: Path) -> None:
    sync_to_disk(temporary_path)
    temporary_path.replace(path)
    # The rename, and any new directory above it, are durable only once their parents are synced.
    for directory in path.relative_to(media_directory).parents:
        sync_to_disk(media_directory / directory)


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
