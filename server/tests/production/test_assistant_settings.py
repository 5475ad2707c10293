import pytest
from pydantic import ValidationError

from countersign.assistant.hosted_model import create_hosted_model
from countersign.production.settings import ProductionSettings


@pytest.fixture
def build_settings(required_variables):
    return lambda **values: ProductionSettings(
        **{name.lower(): value for name, value in required_variables.items()}, **values
    )


def test_address_requires_a_model_name(build_settings):
    with pytest.raises(ValidationError, match="must be set together"):
        build_settings(assistant_base_url="https://models.example.com/v1")


def test_address_requires_a_scheme(build_settings):
    with pytest.raises(ValidationError, match="ASSISTANT_BASE_URL must be"):
        build_settings(assistant_base_url="models.example.com/v1", assistant_model_name="large")


def test_provider_name_defaults_to_the_host_without_credentials(build_settings):
    settings = build_settings(
        assistant_base_url="https://user:secret@models.example.com/v1", assistant_model_name="large"
    )

    assert create_hosted_model(settings).provider_name == "models.example.com"


@pytest.mark.parametrize("value", ["reasoning_effort=none", "[]", '{"stream": false}'])
def test_invalid_extra_body_is_refused(build_settings, monkeypatch, value):
    monkeypatch.setenv("ASSISTANT_EXTRA_BODY", value)

    with pytest.raises(ValidationError, match="assistant_extra_body"):
        build_settings()
