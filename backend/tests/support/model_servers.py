"""Stubs of chat-completions servers, each with the behaviour that its project documents."""

import json

from werkzeug import Response

from dev.settings import DevSettings
from waijai.adapters.chat_completions import ChatCompletionsTranslator

COMPLETIONS_PATH = "/v1/chat/completions"
CONTEXT_TOKENS = 4096
REPLY = "แปลแล้ว"


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return {"choices": [{"finish_reason": finish_reason, "message": message}]}


def create_translator(base_url, read_timeout_seconds=5, **settings):
    settings = {"translator_base_url": base_url, "translator_model": "test-model"} | settings
    return ChatCompletionsTranslator(DevSettings(**settings), read_timeout_seconds)


def build_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def count_prompt_tokens(body):
    """Count as the least efficient tokenizer does: one token for a byte, plus a chat template."""
    return 100 + sum(len(message["content"].encode()) for message in body["messages"])


def build_reasoning_completion(is_reasoning_disabled):
    if is_reasoning_disabled:
        return build_response(build_completion(REPLY))
    return build_response(build_completion("", "length", reasoning="The user greets"))


def respond_as_llama_cpp(request):
    if count_prompt_tokens(request.json) >= CONTEXT_TOKENS:
        return build_response({"error": {"type": "exceed_context_size_error"}}, 400)
    template_arguments = request.json.get("chat_template_kwargs", {})
    return build_reasoning_completion(template_arguments.get("enable_thinking") is False)


def respond_as_ollama(request):
    return build_reasoning_completion(request.json.get("reasoning_effort") == "none")


def respond_as_vllm(request):
    if count_prompt_tokens(request.json) + request.json.get("max_tokens", 1) > CONTEXT_TOKENS:
        return build_response({"error": {"message": "maximum context length is 4096"}}, 400)
    return build_response(build_completion(REPLY))


def respond_as_vllm_0_15(request):
    if request.json.get("reasoning_effort") not in (None, "low", "medium", "high"):
        return build_response({"error": {"message": "Input should be 'low'"}}, 400)
    return respond_as_vllm(request)
