"""Requests of the password, device confirmation and account deletion routes, with valid defaults."""

from countersign.organizations.invitations import commit_invitations, list_pending_invitations
from countersign.organizations.models import Role
from tests.support.factories import PASSWORD, create_member, create_organization
from tests.support.sign_up import DEVICE, EMAIL

NEW_PASSWORD = "lamp river october"


def post_reset(client, email=EMAIL, address="127.0.0.1"):
    return client.post("/auth/password-reset", json={"email": email}, environ_base={"REMOTE_ADDR": address})


def post_reset_confirm(client, reset_id, code, new_password=NEW_PASSWORD, address="127.0.0.1"):
    body = {"resetId": reset_id, "code": code, "newPassword": new_password} | DEVICE
    return client.post("/auth/password-reset/confirm", json=body, environ_base={"REMOTE_ADDR": address})


def post_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return client.post("/me/password", json={"currentPassword": current_password, "newPassword": new_password})


def post_deletion(client, password=PASSWORD):
    return client.post("/me/deletion", json={"password": password})


def post_confirmation(client):
    return client.post("/me/device-confirmation")


def post_confirmation_code(client, code):
    return client.post("/me/device-confirmation/confirm", json={"code": code})


def invite_to_new_organization(user):
    """Invite user as an approver of "Northwind", and return the invitation's id."""
    inviter = create_member(create_organization("Northwind"), "owner")
    commit_invitations(inviter.membership, [user.email], Role.APPROVER, None)
    return list_pending_invitations(user)[-1].id
