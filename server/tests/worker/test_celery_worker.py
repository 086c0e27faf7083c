import subprocess
import sys
from contextlib import contextmanager

from app.core.clock import get_today
from tests.support.databases import SERVER_DIRECTORY
from tests.support.processes import RedisProcess, build_environment, wait_until


@contextmanager
def run_worker(settings, schedule_path):
    """Runs the worker and its scheduler on a Redis server of their own, without SMTP settings."""
    command = [sys.executable, "-m", "celery", "-A", "app.worker", "worker", "--beat"]
    command += ["--concurrency", "1", "--schedule", schedule_path]
    with RedisProcess() as redis:
        environment = build_environment(settings) | {"REDIS_URL": redis.url, "MAIL_SERVER": ""}
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker:
            try:
                yield
            finally:
                worker.terminate()


def test_a_started_worker_assigns_due_reattempts(
    settings, tmp_path, factory, hub, sheet, create_due_task
):
    task = create_due_task(sheet, get_today(hub.time_zone))

    with run_worker(settings, tmp_path / "schedule"):
        wait_until(lambda: factory.reload(task).status != "FAILED")

    assert task.status == "PENDING"
