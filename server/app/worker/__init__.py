"""Entry point of `celery -A app.worker worker --beat`."""

from app.worker.tasks import celery_app

__all__ = ["celery_app"]
