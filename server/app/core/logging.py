"""One JSON object per line on standard output. Log ids and codes, never request content."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(logger: WrappedLogger, method_name: str, entry: EventDict) -> EventDict:
    """Keeps an exception's type and stack, but not its message, which may quote a table row."""
    exc_info = entry.pop("exc_info", None)
    if exc_info:
        error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
        entry["error_type"] = type(error).__name__
        entry["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__ if error else None)
        ]
    return entry


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer(default=str)
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # Uvicorn's access log prints query strings, which hold supervisors' search terms.
    logging.getLogger("uvicorn.access").handlers = []
