"""Real servers on loopback ports, for tests and benchmarks that stop, freeze or load them."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager
from pathlib import Path

from tests.support.databases import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """A context manager. A subclass sets `url`, and provides `build_command`."""

    stop_signal = signal.SIGKILL

    def __init__(self, **popen_options):
        self.port = find_free_port()
        self.directory = Path(tempfile.mkdtemp(prefix="doorstamp-"))
        self.log_path = self.directory / "output.log"
        self.popen_options = {"cwd": self.directory} | popen_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception):
        self.stop()
        shutil.rmtree(self.directory)

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.build_command(), stdout=log, stderr=log, **self.popen_options
            )
        wait_until(self.is_listening)

    def stop(self):
        self.process.send_signal(self.stop_signal)
        self.process.wait()

    def is_listening(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"server exited with this output:\n{self.log_path.read_text()}")
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    @contextmanager
    def freeze(self):
        self.process.send_signal(signal.SIGSTOP)
        yield
        self.process.send_signal(signal.SIGCONT)

    @contextmanager
    def shut_down(self):
        self.stop()
        yield
        self.start()


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


class ApiProcess(ServerProcess):
    def __init__(self, settings, arguments=("app.main:app",), **overrides):
        environment = build_environment(settings.model_copy(update=overrides))
        super().__init__(cwd=SERVER_DIRECTORY, env=environment)
        self.arguments = arguments
        self.url = f"http://127.0.0.1:{self.port}"

    def build_command(self):
        return [sys.executable, "-m", "uvicorn", *self.arguments, "--port", str(self.port)]


class RedisProcess(ServerProcess):
    def __init__(self):
        super().__init__()
        self.url = f"redis://127.0.0.1:{self.port}"

    def build_command(self):
        return ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]


class PostgresProcess(ServerProcess):
    # An immediate shutdown: the next start runs crash recovery.
    stop_signal = signal.SIGQUIT

    def __init__(self):
        # PostgreSQL does not run as root, so root uses the package's own account.
        user = "postgres" if os.geteuid() == 0 else None
        super().__init__(user=user)
        if user:
            shutil.chown(self.directory, user)
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync"]
        subprocess.check_output([self.programs / "initdb", *options, "data"], **self.popen_options)

    def build_command(self):
        return [self.programs / "postgres", "-Ddata", "-h127.0.0.1", f"-p{self.port}", "-k", ""]

    def is_listening(self):
        command = [self.programs / "pg_isready", "--quiet", "--dbname", self.url]
        return super().is_listening() and subprocess.call(command) == 0
