import json
import subprocess
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace
from unittest.mock import Mock
from uuid import uuid4

import psycopg
import pytest

from system_tests.clients import (
    HttpClient,
    connect_pair,
    create_client,
    read_sign_in_code,
    sign_in_by_mail,
)
from system_tests.onboarding import approve_profile, submit_profile
from system_tests.processes import wait_until
from system_tests.socket_client import SocketClient
from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.media import build_photo, build_video, pad_mp4

HELPER_EMAIL = "namfon@example.com"


@pytest.fixture(scope="module")
def onboarding(cluster):
    cluster.run_flask_command("create-admin", "admin@example.com")
    admin = sign_in_by_mail(cluster, "admin@example.com")
    helper = sign_in_by_mail(cluster, HELPER_EMAIL, "helper")
    document_id = submit_profile(helper, cluster.directory)
    approve_profile(admin, helper.fetch_json("GET", "/me")["id"])
    return SimpleNamespace(admin=admin, helper=helper, document_id=document_id)


def test_helper_signs_in_by_smtp_uploads_and_is_approved(onboarding):
    assert onboarding.helper.fetch_json("GET", "/me")["helper"]["verifyStatus"] == "approved"


def test_dev_routes_are_absent(cluster):
    assert HttpClient(cluster).post("/dev/logins", json={"username": "admin"}).status_code == 404


def test_message_reaches_a_user_on_another_server(cluster):
    with connect_pair(cluster, *cluster.server_urls) as (sender, recipient):
        sender.send_message("สวัสดี")

        assert recipient.receive_message(sequence_number=1)["text"] == "สวัสดี"


def test_sign_out_ends_the_sockets_of_the_session_on_every_server(cluster):
    client = create_client(cluster, HelperFactory())
    sockets = [
        # The timeout is below the interval of the periodic check, which would also end them.
        SocketClient(HttpClient(cluster, client.token, f"http://127.0.0.1:{port}"), Mock(), 5)
        for port in cluster.server_ports
    ]

    client.delete("/auth/session")

    for socket in sockets:
        with pytest.raises(ConnectionError, match="the server closed the socket"):
            socket.receive_event()


def test_logs_hold_no_email_code_or_token(cluster, onboarding):
    logs = "".join(path.read_text() for path in cluster.directory.glob("*.log"))

    private_values = [
        HELPER_EMAIL,
        f'"{read_sign_in_code(cluster, HELPER_EMAIL)}',
        onboarding.helper.token,
    ]
    assert [value for value in private_values if value in logs] == []


def test_request_id_links_the_proxy_and_server_logs(cluster):
    request_id = HttpClient(cluster).get("/me").headers["X-Request-ID"]

    log_paths = [
        cluster.directory / "waijai-access.log",
        *(server.log_path for server in cluster.servers),
    ]

    def find_statuses():
        lines = [
            line
            for path in log_paths
            for line in path.read_text().splitlines()
            if request_id in line
        ]
        return len(lines) == 2 and [json.loads(line)["status"] for line in lines]

    assert wait_until(find_statuses) == [401, 401]


def test_forwarded_address_from_a_client_does_not_reset_the_code_limit(cluster):
    client = HttpClient(cluster)

    def request_code(index):
        # This ages the earlier codes past the resend interval.
        with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
            connection.execute(
                "UPDATE email_codes SET created_at = created_at - interval '1 minute'"
            )
        headers = {"X-Forwarded-For": f"127.0.0.{index + 2}"}
        return client.post(
            "/auth/email/request", json={"email": "limit@example.com"}, headers=headers
        ).status_code

    assert [request_code(index) for index in range(6)] == [204, 204, 204, 204, 204, 429]


def test_proxy_refuses_an_oversized_body_with_the_api_error(cluster):
    response = HttpClient(cluster).post("/messages", data=b"x" * 70_000)

    assert response.status_code == 413
    assert response.json()["error"]["code"] == "payload_too_large"


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_video_size_limit_is_inclusive(cluster, is_chunked, excess_bytes, expected_status):
    client = create_client(cluster, HelperFactory())
    content = pad_mp4(build_video(), 50 * 1024 * 1024 + excess_bytes)

    response = client.put(f"/me/videos/{uuid4()}", data=iter([content]) if is_chunked else content)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_chat_photo_size_limit_is_inclusive(cluster, excess_bytes, expected_status):
    helper = HelperFactory()
    chat = create_chat(SubscriberFactory(), helper)
    content = build_photo().ljust(15 * 1024 * 1024 + excess_bytes, b"\0")

    response = create_client(cluster, helper).put(
        f"/chats/{chat.id}/photos/{uuid4()}", data=content
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_support_photo_size_limit_is_inclusive(cluster, excess_bytes, expected_status):
    helper = HelperFactory()
    content = build_photo().ljust(15 * 1024 * 1024 + excess_bytes, b"\0")

    response = create_client(cluster, helper).put(
        f"/support/{helper.id}/photos/{uuid4()}", data=content
    )

    assert response.status_code == expected_status


def test_request_in_progress_finishes_during_shutdown(cluster, start_extra_server):
    server, url = start_extra_server()
    client = create_client(cluster, SubscriberFactory(), url)

    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(cluster.environment["DATABASE_URL"]) as connection,
    ):
        connection.execute("LOCK TABLE family_profiles")
        response = executor.submit(client.get, "/me", headers={"Connection": "close"})
        wait_until(lambda: connection.execute("SELECT 1 FROM pg_locks WHERE NOT granted").rowcount)
        exit_code = executor.submit(server.stop)
        wait_until(lambda: "Handling signal: term" in server.log_path.read_text())
        connection.commit()

        assert response.result().status_code == 200
        assert exit_code.result() == 0


def test_restored_backup_serves_the_same_data_and_media(
    cluster, onboarding, start_extra_server, tmp_path
):
    restored_url = f"{cluster.postgres_url}/restored"
    cluster.create_database("restored")
    (tmp_path / "media").mkdir()
    for command in (
        ["pg_dump", "--format=custom", "--file=waijai.dump", cluster.environment["DATABASE_URL"]],
        ["tar", "-cf", "media.tar", "-C", cluster.environment["MEDIA_DIRECTORY"], "."],
        [
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            "--dbname",
            restored_url,
            "waijai.dump",
        ],
        ["tar", "-xf", "media.tar", "-C", "media"],
    ):
        subprocess.run(command, cwd=tmp_path, check=True)
    _, restored_server_url = start_extra_server(
        DATABASE_URL=restored_url, MEDIA_DIRECTORY=str(tmp_path / "media")
    )

    def read_contents(url):
        helper, admin = (
            HttpClient(cluster, client.token, url)
            for client in (onboarding.helper, onboarding.admin)
        )
        profile = helper.fetch_json("GET", "/me/helper-profile")
        video = helper.get(profile["submission"]["video"]["videoUrl"].removeprefix(cluster.url))
        document = admin.get(f"/admin/documents/{onboarding.document_id}")
        assert video.status_code == 200
        assert document.status_code == 200
        return profile, video.content, document.content

    assert read_contents(restored_server_url) == read_contents(cluster.url)
