import socket
from typing import get_args

import pytest

from dev.settings import DevSettings
from tests.factories.messages import create_text_message
from waijai.adapters.chat_completions import LANGUAGE_NAMES, ChatCompletionsTranslator
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import Language

COMPLETIONS_PATH = "/v1/chat/completions"


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return {"choices": [{"finish_reason": finish_reason, "message": message}]}


def create_translator(base_url, read_timeout_seconds=5, **settings):
    settings = {"translator_base_url": base_url, "translator_model": "test-model"} | settings
    return ChatCompletionsTranslator(DevSettings(**settings), read_timeout_seconds)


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
    assert body == {"model": "test-model", "temperature": 0, "stream": False, "max_tokens": 1054}
    assert "into Lao." in instruction["content"]
    assert user_message == {"role": "user", "content": "Hello"}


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
