"""What release 1.0.0 stored is read back through the API."""

import pytest

from dev.accounts import get_sample_user_id

MALI_SESSION_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9."
    "eyJzaWQiOiJkNGQ1ZjZkZS03MWE5LTQ0ZDktYjJiMi1kZTRhYzJmNTliYzcifQ."
    "cHts_SjAKQhhToH0jxuQ5OyNk2q78wqZ3yzXPUywiZ0"
)


@pytest.mark.parametrize(
    ("table_name", "row_count"),
    [
        ("users", 25),
        ("blocks", 1),
        ("job_posts", 6),
        ("chats", 11),
        ("call_sessions", 2),
        ("offers", 8),
        ("hires", 5),
        ("guide_entries", 6),
        ("hire_references", 4),
        ("interviews", 2),
        ("media_files", 30),
        ("messages", 24),
        ("notifications", 8),
        ("profile_views", 11),
        ("reports", 5),
        ("subscriptions", 3),
        ("swipes", 7),
        ("tasks", 8),
        ("task_completions", 32),
        ("audit_entries", 2),
    ],
)
def test_no_row_is_lost(upgraded_snapshot, table_name, row_count):
    rows_by_table_name = {table.name: rows for table, rows in upgraded_snapshot.items()}

    assert len(rows_by_table_name[table_name]) == row_count


def test_session_token_stays_valid(client):
    response = client.get("/me", headers={"Authorization": f"Bearer {MALI_SESSION_TOKEN}"})

    assert response.json["email"] == "mali@example.com"


@pytest.mark.parametrize(
    ("username", "path"),
    [
        ("emma", "/feed"),
        ("emma", "/recommendations"),
        ("emma", "/shortlist"),
        ("emma", "/job-posts"),
        ("emma", "/notifications"),
        ("champa", "/hires"),
        ("mali", "/job-board"),
        ("mali", "/restricted-users"),
        ("mali", f"/users/{get_sample_user_id('mali')}/references"),
        ("admin", "/admin/reviews"),
        ("admin", "/admin/report-queue"),
        ("admin", "/admin/audit-entries"),
    ],
)
def test_list_has_items(sign_in_as, username, path):
    assert sign_in_as(username).get(path).json["items"] != []


def test_every_chat_has_its_history(sign_in_as):
    client = sign_in_as("emma")

    histories = [
        client.get(f"/chats/{chat['id']}/messages").json["items"]
        for chat in client.get("/chats").json["items"]
    ]

    assert sum(map(len, histories)) == 24


def test_active_hire_has_its_tasks(sign_in_as):
    client = sign_in_as("champa")
    (hire,) = client.get("/hires").json["items"]

    tasks = client.get(f"/hires/{hire['id']}/tasks").json["items"]

    assert {"Make breakfast", "Wash school uniforms"} <= {task["title"] for task in tasks}
