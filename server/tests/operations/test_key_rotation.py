import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from countersign.core.runtime import get_settings
from tests.support.factories import reload_row
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def set_keys(app, monkeypatch):
    return lambda *keys: monkeypatch.setattr(get_settings(), "token_encryption_keys", SecretStr(",".join(keys)))


def test_proposal_is_applied_after_the_previous_key_is_removed(set_keys, run_command, owner, campaign):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    set_keys(NEW_KEY, get_settings().token_encryption_keys.get_secret_value())

    result = run_command("rotate-encryption-key")
    set_keys(NEW_KEY)

    assert result.output == "Re-encrypted business managers: 1\n"
    assert post_action(owner, proposal_id, "apply").json["state"] == "applied"


def test_missing_key_is_an_error_that_names_the_business_manager(set_keys, run_command, account):
    external_id = account.business_manager.external_id
    set_keys(NEW_KEY)

    result = run_command("rotate-encryption-key")

    assert result.exit_code == 1
    assert external_id in result.output


def test_missing_key_leaves_the_ciphertext_unchanged(set_keys, run_command, account):
    business_manager = account.business_manager
    ciphertext = business_manager.access_token_ciphertext
    set_keys(NEW_KEY)

    run_command("rotate-encryption-key")

    assert reload_row(business_manager).access_token_ciphertext == ciphertext
