import pytest
from sqlalchemy import select

from countersign.auth.errors import InvalidCredentialsError
from countersign.core.database import db, list_foreign_keys_to
from countersign.images.models import Image
from tests.support.assistant_requests import ask_question
from tests.support.audit import count_rows, list_event_kinds, list_tables_containing
from tests.support.factories import PASSWORD_HASH, create_member, create_signed_in_client, create_user, reload_row
from tests.support.image_requests import upload_image
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_pause_body, fetch_proposal, post_action, submit_proposal
from tests.support.sign_up import EMAIL, get_error, get_last_code, post_login, post_sign_up, post_verify
from tests.support.sockets import connect_socket
from tests.support.user_requests import invite_to_new_organization, post_deletion, post_reset

NAME = "Dana Whitfield"

# References that are the organization's history, and stay after a deletion. Their rows hold no personal data.
HISTORY_COLUMNS = {
    "batches.requested_by_id",
    "external_changes.acknowledged_by_id",
    "images.uploaded_by_id",
    "notifications.actor_id",
    "organizations.stopped_by_id",
    "proposal_approvals.approver_id",
    "proposals.applied_by_id",
    "proposals.decided_by_id",
    "proposals.proposed_by_id",
}


@pytest.fixture
def deleting_member(organization, owner):
    return create_member(organization, "approver", user=create_user(name=NAME, email=EMAIL))


@pytest.fixture
def activity(anonymous_client, deleting_member, member, campaign):
    """Give deleting_member a proposal, a decision, a notification, a chat, an invitation and a password reset."""
    post_action(deleting_member, submit_proposal(member, build_pause_body(campaign)), "reject")
    submit_proposal(deleting_member, build_pause_body(campaign))
    ask_question(deleting_member, f"Which proposals are by {NAME}?")
    invite_to_new_organization(deleting_member.user)
    post_reset(anonymous_client)


def test_every_reference_to_users_is_deleted_or_listed_as_history(app):
    """Give a new foreign key ondelete="CASCADE" if its rows are personal data, or add it to HISTORY_COLUMNS."""
    columns = {str(key.parent) for key in list_foreign_keys_to("users") if key.ondelete != "CASCADE"}

    assert columns == HISTORY_COLUMNS | {"memberships.user_id"}


@pytest.mark.parametrize("personal_value", [NAME, EMAIL])
def test_no_table_keeps_a_personal_value(deleting_member, activity, personal_value):
    assert "users" in list_tables_containing(personal_value)

    post_deletion(deleting_member.client)

    assert list_tables_containing(personal_value) == []


def test_only_history_refers_to_the_deleted_user(deleting_member, activity):
    post_deletion(deleting_member.client)

    columns = [key.parent for key in list_foreign_keys_to("users")]
    assert {
        str(column) for column in columns if count_rows(column.table, column == deleting_member.user.id)
    } <= HISTORY_COLUMNS


def test_password_hash_is_removed(deleting_member):
    assert deleting_member.user.password_hash == PASSWORD_HASH

    post_deletion(deleting_member.client)

    assert reload_row(deleting_member.user).password_hash == ""


def test_proposal_stays_with_an_anonymous_proposer(deleting_member, owner, campaign):
    proposal_id = submit_proposal(deleting_member, build_pause_body(campaign))

    post_deletion(deleting_member.client)

    assert fetch_proposal(owner, proposal_id)["proposedBy"] == {"id": str(deleting_member.user.id), "name": ""}


def test_deletion_is_audited(deleting_member):
    post_deletion(deleting_member.client)

    assert list_event_kinds(deleting_member.user.id) == ["member.left", "user.deleted"]


def test_only_the_users_unreferenced_images_are_deleted(deleting_member, member, graph, account):
    submit_proposal(deleting_member, build_plan_body(graph, account, deleting_member))
    upload_image(member)
    expected_ids = set(db.session.scalars(select(Image.id)))
    upload_image(deleting_member, "red")

    post_deletion(deleting_member.client)

    assert set(db.session.scalars(select(Image.id))) == expected_ids


def test_deletion_ends_the_session(deleting_member):
    post_deletion(deleting_member.client)

    assert deleting_member.client.get("/me").status_code == 401


def test_deletion_closes_the_socket(deleting_member):
    socket = connect_socket(deleting_member.client)

    post_deletion(deleting_member.client)

    assert socket.is_connected() is False


def test_login_that_loaded_the_user_before_the_deletion_gets_no_session(deleting_member):
    post_deletion(deleting_member.client)

    with pytest.raises(InvalidCredentialsError):
        create_signed_in_client(deleting_member.user)


def test_deleted_user_cannot_sign_in(anonymous_client, deleting_member):
    post_deletion(deleting_member.client)

    assert get_error(post_login(anonymous_client)) == (401, "invalid_credentials")


def test_address_can_sign_up_as_a_new_user(anonymous_client, mailer, deleting_member):
    post_deletion(deleting_member.client)

    sign_up_id = post_sign_up(anonymous_client).json["signUpId"]
    new_user = post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).json["user"]

    assert new_user["id"] != str(deleting_member.user.id)


def test_incorrect_password_deletes_nothing(deleting_member):
    assert get_error(post_deletion(deleting_member.client, "not my password")) == (422, "password_incorrect")
    assert len(deleting_member.client.get("/orgs").json["items"]) == 1


def test_refusal_of_a_sole_owner_names_the_organization(owner, organization):
    response = post_deletion(owner.client)

    assert get_error(response) == (409, "last_owner")
    assert response.json["details"]["organizations"] == [{"id": str(organization.id), "name": organization.name}]


def test_check_lists_solely_owned_organizations(owner, organization):
    expected = [{"id": str(organization.id), "name": organization.name}]

    assert owner.client.get("/me/deletion").json == {"solelyOwnedOrganizations": expected}


def test_owner_can_delete_the_account_when_another_owner_remains(owner, organization):
    create_member(organization, "owner")

    assert post_deletion(owner.client).status_code == 204
