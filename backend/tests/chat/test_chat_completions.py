import socket
from typing import get_args
from unittest.mock import Mock

import pytest

from tests.factories.messages import create_text_message
from tests.support.database import fetch_one
from tests.support.model_servers import (
    COMPLETIONS_PATH,
    build_completion,
    create_translator,
    respond_as_llama_cpp,
    respond_as_ollama,
    respond_as_vllm,
    respond_as_vllm_0_15,
)
from waijai.adapters import chat_completions
from waijai.adapters.chat_completions import LANGUAGE_NAMES
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import Language
from waijai.models.message import Message


@pytest.fixture
def endpoint(httpserver):
    return httpserver.expect_request(COMPLETIONS_PATH, method="POST")


@pytest.fixture
def translator(httpserver):
    return create_translator(httpserver.url_for("/v1"))


def test_helper_gets_thai_text_through_adapter(
    replace_adapters, sign_in, endpoint, translator, family, helper, chat
):
    endpoint.respond_with_json(build_completion("สวัสดีค่ะ"))
    replace_adapters(translator=translator)
    message = create_text_message(chat, family.id, "Hello")

    response = sign_in(helper).post(
        "/translations", json={"source": "message", "id": str(message.id)}
    )

    assert response.json == {"text": "สวัสดีค่ะ", "language": "th"}


def test_request_follows_protocol(httpserver, endpoint, translator):
    endpoint.respond_with_json(build_completion("ສະບາຍດີ"))

    translator.translate_text("Hello", "lo")

    body = httpserver.log[0][0].json
    instruction, user_message = body.pop("messages")
    assert body == {
        "model": "test-model",
        "temperature": 0,
        "stream": False,
        "max_tokens": 1054,
        "reasoning_effort": "none",
        "chat_template_kwargs": {"enable_thinking": False},
    }
    assert "into Lao." in instruction["content"]
    assert user_message == {"role": "user", "content": "Hello"}


@pytest.mark.parametrize(
    "respond", [respond_as_llama_cpp, respond_as_ollama, respond_as_vllm, respond_as_vllm_0_15]
)
@pytest.mark.parametrize(
    "text", ["Hello", "word " * 400, "မေ" * 1000, "😀" * 2000], ids=["short", "en", "my", "emoji"]
)
def test_default_request_works_with_a_4096_token_context(endpoint, translator, respond, text):
    endpoint.respond_with_handler(respond)

    assert translator.translate_text(text, "th").startswith("แปลแล้ว")


def test_long_text_keeps_its_order_and_paragraphs(httpserver, translator):
    for reply in ("หนึ่ง", "สอง"):
        request = httpserver.expect_ordered_request(COMPLETIONS_PATH)
        request.respond_with_json(build_completion(reply))

    translation = translator.translate_text("one " * 149 + "one\n\n" + "two " * 150, "th")

    assert translation == "หนึ่ง\n\nสอง"


def test_segments_share_one_timeout(httpserver, endpoint, translator, monkeypatch):
    endpoint.respond_with_json(build_completion("หนึ่ง"))
    monkeypatch.setattr(chat_completions, "monotonic", Mock(side_effect=[0, 0, 6]))

    with pytest.raises(AdapterUnavailableError, match="exceeded timeout"):
        translator.translate_text("word " * 400, "th")


def test_extra_body_adds_replaces_and_deletes_fields(httpserver, endpoint, monkeypatch):
    endpoint.respond_with_json(build_completion("Bonjour"))
    extra_body = '{"top_k": 1, "reasoning_effort": "low", "temperature": null}'
    monkeypatch.setenv("TRANSLATOR_EXTRA_BODY", extra_body)

    create_translator(httpserver.url_for("/v1")).translate_text("Hello", "fr")

    body = httpserver.log[0][0].json
    assert body["top_k"] == 1
    assert body["reasoning_effort"] == "low"
    assert "temperature" not in body


def test_text_parts_are_joined(endpoint, translator):
    parts = [
        {"type": "thinking", "thinking": [{"type": "text", "text": "The user greets."}]},
        {"type": "text", "text": "Bon"},
        {"type": "text", "text": "jour"},
    ]
    endpoint.respond_with_json(build_completion(parts))

    assert translator.translate_text("Hello", "fr") == "Bonjour"


def test_echo_returns_502_and_is_not_cached(
    replace_adapters, sign_in, endpoint, translator, family, helper, chat
):
    endpoint.respond_with_json(build_completion("Please come at nine"))
    replace_adapters(translator=translator)
    message = create_text_message(chat, family.id, "Please come at nine")

    response = sign_in(helper).post(
        "/translations", json={"source": "message", "id": str(message.id)}
    )

    assert response.status_code == 502
    assert fetch_one(Message).translations == {}


def test_reason_in_another_script_fails(endpoint, translator):
    endpoint.respond_with_json(build_completion("She lives nearby."))

    with pytest.raises(AdapterUnavailableError, match="not in the script"):
        translator.generate_recommendation_reason(["near you"], "th")


def test_api_key_is_sent_as_bearer_token(httpserver, endpoint):
    endpoint.respond_with_json(build_completion("Bonjour"))
    translator = create_translator(httpserver.url_for("/v1/"), translator_api_key="test-key")

    translator.translate_text("Hello", "fr")

    assert httpserver.log[0][0].headers["Authorization"] == "Bearer test-key"


def test_recommendation_reason_is_written_from_facts(httpserver, endpoint, translator):
    endpoint.respond_with_json(build_completion("She lives nearby."))

    reason = translator.generate_recommendation_reason(["same district", "5 years"], "en")

    assert reason == "She lives nearby."
    assert httpserver.log[0][0].json["messages"][1]["content"] == "same district\n5 years"


def test_every_chat_language_has_a_name():
    assert set(LANGUAGE_NAMES) == set(get_args(Language))


@pytest.mark.parametrize(
    "completion",
    [
        build_completion("<think>The user greets.\nFrench.</think>\n\nBonjour"),
        build_completion("The user greets.</think>Bonjour"),
        build_completion("Bonjour", reasoning_content="The user greets.", reasoning="French."),
    ],
    ids=["think_block", "closing_tag_only", "reasoning_fields"],
)
def test_reasoning_is_never_returned(endpoint, translator, completion):
    endpoint.respond_with_json(completion)

    assert translator.translate_text("Hello", "fr") == "Bonjour"


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_completion("Bonj", "length"), id="truncated"),
        pytest.param(build_completion("Bonjour", "content_filter"), id="filtered"),
        pytest.param(build_completion("Bonjour", None), id="no_finish_reason"),
        pytest.param(build_completion(" \n"), id="blank"),
        pytest.param(build_completion(None, reasoning_content="Hmm"), id="null_content"),
        pytest.param(build_completion("<think>Hmm</think>"), id="only_think_block"),
        pytest.param(build_completion("<think>Hmm"), id="unclosed_think_block"),
        pytest.param({"choices": []}, id="no_choices"),
        pytest.param({"error": "model not found"}, id="error_body"),
    ],
)
def test_unusable_completion_fails(endpoint, translator, body):
    endpoint.respond_with_json(body)

    with pytest.raises(AdapterUnavailableError):
        translator.translate_text("Hello", "fr")


@pytest.mark.parametrize("status", [202, 307, 400, 401, 404, 429, 500, 503])
def test_status_other_than_200_fails(endpoint, translator, status):
    endpoint.respond_with_json(build_completion("Bonjour"), status=status)

    with pytest.raises(AdapterUnavailableError, match=f"status_code={status}"):
        translator.translate_text("Hello", "fr")


def test_body_that_is_not_json_fails(endpoint, translator):
    endpoint.respond_with_data("<html>Gateway</html>")

    with pytest.raises(AdapterUnavailableError, match="not a chat completion"):
        translator.translate_text("Hello", "fr")


def test_server_that_never_responds_times_out():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        base_url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        translator = create_translator(base_url, read_timeout_seconds=0.05)

        with pytest.raises(AdapterUnavailableError, match="ReadTimeout"):
            translator.translate_text("Hello", "fr")


def test_refused_connection_fails():
    # The port is bound, so nothing else can take it, and is not listening.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        translator = create_translator(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(AdapterUnavailableError, match="ConnectionError"):
            translator.translate_text("Hello", "fr")


def test_unconfigured_translator_fails():
    with pytest.raises(AdapterUnavailableError, match="unset"):
        create_translator(None).translate_text("Hello", "fr")


def test_failure_logs_no_message_text(
    caplog, replace_adapters, sign_in, endpoint, translator, family, helper, chat
):
    endpoint.respond_with_json({"error": "cannot translate: private words"})
    replace_adapters(translator=translator)
    message = create_text_message(chat, family.id, "private words")

    sign_in(helper).post("/translations", json={"source": "message", "id": str(message.id)})

    assert "not a chat completion" in caplog.text
    assert "private words" not in caplog.text
