"""The check-assistant command, through the production adapter over HTTP."""

import pytest

from tests.fakes.chat_provider import (
    build_call_events,
    build_signed_call,
    build_text_events,
    refuse_images,
    refuse_tools_with_reasoning,
    refuse_unsigned_calls,
)


@pytest.fixture
def run_check(app, stub, configure_hosted_model):
    stub.turns = [build_call_events(build_signed_call("find_accounts")), build_text_events("None.")]
    stub.events = build_text_events("Yellow.")
    return lambda: app.test_cli_runner().invoke(args=["check-assistant"])


def test_capable_model_passes(stub, run_check):
    stub.find_error = refuse_unsigned_calls

    result = run_check()

    assert result.output == "Tool call: passed\nImage: passed\n"
    assert result.exit_code == 0


def test_failed_check_exits_with_1(stub, run_check):
    stub.find_error = refuse_images

    assert run_check().exit_code == 1


@pytest.mark.parametrize(
    ("status", "setting"),
    [
        (401, "ASSISTANT_API_KEY"),
        (404, "ASSISTANT_MODEL_NAME"),
        (429, "ASSISTANT_API_KEY"),
        (502, "ASSISTANT_BASE_URL"),
    ],
)
def test_error_status_names_its_setting(stub, run_check, status, setting):
    stub.status = status

    assert setting in run_check().output


def test_refused_reasoning_names_the_extra_body(stub, run_check):
    stub.find_error = refuse_tools_with_reasoning

    assert 'ASSISTANT_EXTRA_BODY to {"reasoning_effort": "none"}' in run_check().output


def test_answer_without_a_tool_call_names_the_context_length(stub, run_check):
    stub.turns = []

    assert "OLLAMA_CONTEXT_LENGTH" in run_check().output


def test_refused_image_names_the_model(stub, run_check):
    stub.find_error = refuse_images

    assert "ASSISTANT_MODEL_NAME to a model with image input" in run_check().output


def test_ignored_image_fails(stub, run_check):
    stub.events = build_text_events("I see no photo.")

    assert "did not see the image" in run_check().output


def test_missing_model_names_its_settings(configure_hosted_model, run_check):
    configure_hosted_model(assistant_base_url="")

    assert "Set ASSISTANT_BASE_URL" in run_check().output
