"""Starts processes on loopback and waits for them."""

import contextlib
import os
import signal
import socket
import subprocess
import time

DEFAULT_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate, timeout_seconds=DEFAULT_TIMEOUT_SECONDS, interval_seconds=0.1):
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} is still false after {timeout_seconds=}")
        time.sleep(interval_seconds)
    return result


@contextlib.contextmanager
def suspend_processes(process_ids):
    """A negative id names a process group. The kernel still accepts their connections."""

    def send_signal(signal_number):
        for process_id in process_ids:
            with contextlib.suppress(ProcessLookupError):
                os.kill(process_id, signal_number)

    send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        send_signal(signal.SIGCONT)


class ManagedProcess:
    """A command in its own process group, which can be stopped and started again."""

    def __init__(self, command, log_path, is_ready=lambda: True, **popen_options):
        self.log_path = log_path
        self._command = [str(argument) for argument in command]
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self._popen_options,
            )
        wait_until(lambda: self._process.poll() is not None or self._is_ready())
        assert self._process.poll() is None, self.log_path.read_text()

    def stop(self, signal_number=signal.SIGTERM):
        """Signal the main process only, as a service manager does, and return its exit code."""
        self.send_signal(signal_number)
        return self._process.wait(DEFAULT_TIMEOUT_SECONDS)

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    def hang(self):
        return suspend_processes([-self._process.pid])

    def kill(self):
        if self._process is not None:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
