"""Each job finds what is due from the database, so a repeated or missed run does no harm."""

from datetime import timedelta
from typing import Any

import structlog
from celery import Celery
from celery.signals import beat_init, setup_logging
from sqlalchemy import make_url

from app.core.clock import get_now
from app.core.logging import configure_logging
from app.core.mail import MailSettings
from app.core.processes import run_service
from app.core.settings import Settings, load_settings
from app.services import daily_summaries, ping_retention, reattempts

JOB_INTERVALS = {
    "assign_due_reattempts": timedelta(minutes=1),
    "send_due_summaries": timedelta(minutes=5),
    "delete_expired_pings": timedelta(hours=1),
}

logger = structlog.get_logger()
settings = load_settings(Settings)
mail_settings = load_settings(MailSettings)

celery_app = Celery("doorstamp", broker=settings.redis_url.replace("unix://", "redis+socket://"))
celery_app.conf.update(
    # Installations that share a Redis server must not take each other's jobs.
    task_default_queue=f"doorstamp:jobs:{make_url(settings.database_url).database}",
    task_ignore_result=True,
    task_time_limit=timedelta(minutes=30).total_seconds(),
    worker_prefetch_multiplier=1,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    beat_schedule={
        # With `expires`, the runs that queue up during a worker's downtime collapse into one.
        name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for name, interval in JOB_INTERVALS.items()
    },
)


@setup_logging.connect
def configure_worker_logging(**signal_arguments: Any) -> None:
    configure_logging()


@beat_init.connect
def run_jobs_at_startup(**signal_arguments: Any) -> None:
    """Beat waits a whole interval before a first run, which frequent restarts would postpone."""
    for name in JOB_INTERVALS:
        celery_app.send_task(name)


@celery_app.task(name="assign_due_reattempts")
def assign_due_reattempts() -> None:
    if task_count := run_service(settings, reattempts.assign_due_reattempts, get_now()):
        logger.info("reattempts_assigned", task_count=task_count)


@celery_app.task(name="send_due_summaries")
def send_due_summaries() -> None:
    service = daily_summaries.send_due_summaries
    if message_count := run_service(settings, service, mail_settings, get_now()):
        logger.info("summaries_sent", message_count=message_count)


@celery_app.task(name="delete_expired_pings")
def delete_expired_pings() -> None:
    if ping_count := run_service(settings, ping_retention.delete_expired_pings, get_now()):
        logger.info("pings_deleted", ping_count=ping_count)
