"""coturn with deploy/turnserver.conf and the lines that docs/calls.md says to append.

Loopback addresses stand for the host's private and public addresses, and for another private host.
"""

import re
import socket
import ssl
import subprocess
from contextlib import ExitStack

import pytest

from system_tests.cluster import DEPLOY_DIRECTORY
from system_tests.processes import ManagedProcess, find_free_port, is_port_open

LISTENING_ADDRESS = "127.0.0.1"
PRIVATE_ADDRESS = "127.0.0.2"
PUBLIC_ADDRESS = "127.0.0.3"
OTHER_PRIVATE_ADDRESS = "127.0.0.4"
SECRET = "test-turn-secret"
REFUSAL_TEXT = "403 (Forbidden IP)"


def issue_certificate(directory, name, issuer_name=None, extension="basicConstraints=CA:TRUE"):
    command = f"openssl req -x509 -newkey rsa:2048 -nodes -subj /CN={name} -addext {extension}"
    command += f" -keyout {name}.key -out {name}.pem"
    if issuer_name:
        command += f" -CA {issuer_name}.pem -CAkey {issuer_name}.key"
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return (directory / f"{name}.pem").read_text()


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    """The files that an ACME client writes, and the root certificate that a phone trusts."""
    directory = tmp_path_factory.mktemp("certificates")
    issue_certificate(directory, "root")
    intermediate = issue_certificate(directory, "intermediate", "root")
    leaf = issue_certificate(
        directory, "cert", "intermediate", f"subjectAltName=IP:{LISTENING_ADDRESS}"
    )
    (directory / "fullchain.pem").write_text(leaf + intermediate)
    (directory / "cert.key").rename(directory / "privkey.pem")
    return directory


@pytest.fixture
def documented_settings(certificate_directory):
    manual = (DEPLOY_DIRECTORY.parent / "docs" / "calls.md").read_text()
    return (
        re.search(r"```ini\n(.*?)```", manual, re.DOTALL)[1]
        .replace("<a long random string>", SECRET)
        .replace("<public address>", PUBLIC_ADDRESS)
        .replace("<private address>", PRIVATE_ADDRESS)
        .replace("/etc/coturn", str(certificate_directory))
    )


@pytest.fixture
def start_coturn(tmp_path):
    """Start coturn with `host_settings` appended, and return its port for UDP, TCP and TLS."""
    with ExitStack() as exit_stack:

        def start_server(host_settings):
            port = find_free_port()
            production_settings = (DEPLOY_DIRECTORY / "turnserver.conf").read_text()
            lines = [
                re.sub(r"listening-port=\d+", f"listening-port={port}", production_settings),
                host_settings,
                f"listening-ip={LISTENING_ADDRESS}",
                f"relay-ip={PRIVATE_ADDRESS}",
                # A real public address is outside every denied range.
                f"allowed-peer-ip={PUBLIC_ADDRESS}",
                "allow-loopback-peers",
                "userdb=turnserver.db",
                "pidfile=turnserver.pid",
            ]
            (tmp_path / "turnserver.conf").write_text("\n".join(lines))
            server = ManagedProcess(
                ["turnserver", "-c", tmp_path / "turnserver.conf"],
                tmp_path / "turnserver.log",
                lambda: is_port_open(port),
                cwd=tmp_path,
            )
            exit_stack.callback(server.kill)
            server.start()
            return port

        yield start_server


def run_turn_client(port, *options):
    command = ["turnutils_uclient", "-v", "-W", SECRET, "-p", str(port), "-n", "5", *options]
    result = subprocess.run(
        [*command, LISTENING_ADDRESS], capture_output=True, text=True, timeout=120
    )
    return result.stdout


def relay_between_two_clients(port):
    return run_turn_client(port, "-y", "-c")


def perform_tls_handshake(port, certificate_directory):
    """Trust only the root and fetch no missing intermediate, as Android does."""
    context = ssl.create_default_context(cafile=certificate_directory / "root.pem")
    with (
        socket.create_connection((LISTENING_ADDRESS, port), timeout=30) as connection,
        context.wrap_socket(connection, server_hostname=LISTENING_ADDRESS) as tls_connection,
    ):
        return tls_connection.getpeercert()


def test_documented_settings_relay_between_two_clients_behind_nat(
    start_coturn, documented_settings
):
    output = relay_between_two_clients(start_coturn(documented_settings))

    assert "Total lost packets 0 " in output


def test_public_address_alone_refuses_a_relay_between_two_clients(
    start_coturn, documented_settings
):
    port = start_coturn(documented_settings.replace(f"/{PRIVATE_ADDRESS}", ""))

    assert REFUSAL_TEXT in relay_between_two_clients(port)


def test_documented_settings_refuse_another_private_host(start_coturn, documented_settings):
    with socket.socket(type=socket.SOCK_DGRAM) as peer_socket:
        peer_socket.bind((OTHER_PRIVATE_ADDRESS, 0))
        peer_options = ["-c", "-e", OTHER_PRIVATE_ADDRESS, "-r", str(peer_socket.getsockname()[1])]

        assert REFUSAL_TEXT in run_turn_client(start_coturn(documented_settings), *peer_options)


def test_documented_settings_send_the_full_chain(
    start_coturn, documented_settings, certificate_directory
):
    certificate = perform_tls_handshake(start_coturn(documented_settings), certificate_directory)

    assert certificate["subjectAltName"] == (("IP Address", "127.0.0.1"),)


def test_certificate_without_its_chain_fails_verification(
    start_coturn, documented_settings, certificate_directory
):
    port = start_coturn(documented_settings.replace("fullchain.pem", "cert.pem"))

    with pytest.raises(ssl.SSLCertVerificationError):
        perform_tls_handshake(port, certificate_directory)
