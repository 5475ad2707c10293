import pytest

from tests.support.audit import list_subject_events
from tests.support.sign_up import get_error


@pytest.mark.parametrize("changes", [{"name": "Dana 李"}, {"locale": "zh-Hans"}])
def test_patch_changes_only_the_given_field(member, changes):
    profile = member.client.get("/me").json

    response = member.client.patch("/me", json=changes)

    assert response.json == member.client.get("/me").json == profile | changes


@pytest.mark.parametrize("changes", [{"name": " "}, {"name": None}, {"locale": "pt"}, {"email": "new@example.com"}])
def test_patch_refuses_an_invalid_change(member, changes):
    assert get_error(member.client.patch("/me", json=changes)) == (422, "validation_failed")


def test_audit_event_names_the_changed_fields_without_their_values(member):
    member.client.patch("/me", json={"name": "Dana Cole", "locale": "en"})

    events = list_subject_events(member.user.id)
    assert [event.details for event in events if event.kind == "user.updated"] == [{"fields": ["name"]}]
