from app.core.errors import PayloadTooLargeError

MAX_ROW_COUNT = 50_000
MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_COLUMN_COUNT = 256
# The header is searched for in this many leading rows.
MAX_HEADER_ROW_NUMBER = 50


def check_file_size(size_bytes: int, subject: str = "The file") -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"{subject} is larger than {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise PayloadTooLargeError(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
