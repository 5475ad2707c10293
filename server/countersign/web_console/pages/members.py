import textwrap
from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from countersign.ad_accounts.queries import list_accounts
from countersign.core.tasks import enqueue_task
from countersign.operations.member_access import commit_member_access, commit_member_removal
from countersign.organizations.access import get_membership
from countersign.organizations.administration import (
    INVITABLE_ROLES,
    can_manage_member,
    list_assignable_roles,
    lock_managed_member,
    require_member_management,
)
from countersign.organizations.invitations import (
    INVITATION_LIFETIME,
    commit_invitation_resend,
    commit_invitation_revocation,
    commit_invitations,
    list_organization_invitations,
)
from countersign.organizations.member_changes import commit_member_sign_out
from countersign.organizations.members import list_members
from countersign.organizations.tasks import deliver_invitations
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.formatting import format_count
from countersign.web_console.forms.members import InvitationForm, MemberForm
from countersign.web_console.limits import limit_invitations
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

# Flashed messages are stored in the session cookie, which browsers discard above 4 KB.
MAX_ADDRESS_LIST_LENGTH = 1600

blueprint = create_organization_blueprint("members", "/members", is_admin_only=True)


@blueprint.get("")
def show_members() -> ResponseReturnValue:
    actor = get_page_membership()
    members = list_members(actor.org_id)
    return render_page(
        "members/list",
        members=members,
        manageable_members=[member for member in members if can_manage_member(actor, member)],
        invitations=list_organization_invitations(actor.org_id),
    )


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def edit_member(user_id: UUID) -> ResponseReturnValue:
    actor = get_page_membership()
    member = get_membership(user_id, actor.org_id)
    require_member_management(actor, member)
    form = MemberForm(list_assignable_roles(actor), list_accounts(actor), row=member)
    if form.validate_on_submit() and form.check_unchanged(lock_managed_member(actor, user_id)):
        with report_refusal(form):
            commit_member_access(actor, user_id, form.role.data, form.permissions.data or [], form.get_account_ids())
            flash(f"Saved the access of {member.user.name}.", "success")
            return redirect(url_for(".show_members" if actor.is_admin else "console.overview.show_overview"))
    return render_page("members/edit", form=form, member=member)


@blueprint.post("/<uuid:user_id>/sign-out")
def post_sign_out_member(user_id: UUID) -> ResponseReturnValue:
    device_count = commit_member_sign_out(get_page_membership(), user_id)
    flash(f"Signed out {format_count(device_count, 'device')}.", "success")
    return redirect(url_for(".edit_member", user_id=user_id))


@blueprint.post("/<uuid:user_id>/remove")
def post_remove_member(user_id: UUID) -> ResponseReturnValue:
    with report_refusal():
        commit_member_removal(get_page_membership(), user_id)
        flash("The member was removed.", "success")
    return redirect(url_for(".show_members"))


@blueprint.route("/invitations", methods=["GET", "POST"])
def add_invitations() -> ResponseReturnValue:
    actor = get_page_membership()
    form = InvitationForm(INVITABLE_ROLES, list_accounts(actor))
    if form.validate_on_submit():
        with report_refusal(form), limit_invitations(len(form.addresses)):
            result = commit_invitations(actor, form.addresses, form.role.data, form.get_account_ids())
            enqueue_task(deliver_invitations)
            if result.invited_emails:
                flash(f"Created {describe_addresses(result.invited_emails, 'invitation')}.", "success")
            if result.member_emails:
                flash(f"Skipped {describe_addresses(result.member_emails, 'existing member')}.", "info")
            return redirect(url_for(".show_members"))
    return render_page("members/invite", form=form, lifetime_days=INVITATION_LIFETIME.days)


@blueprint.post("/invitations/<uuid:invitation_id>/resend")
def post_resend_invitation(invitation_id: UUID) -> ResponseReturnValue:
    with report_refusal(), limit_invitations(1):
        invitation = commit_invitation_resend(get_page_membership(), invitation_id)
        enqueue_task(deliver_invitations)
        flash(f"Sending the invitation to {invitation.email} again.", "success")
    return redirect(url_for(".show_members"))


@blueprint.post("/invitations/<uuid:invitation_id>/revoke")
def post_revoke_invitation(invitation_id: UUID) -> ResponseReturnValue:
    invitation = commit_invitation_revocation(get_page_membership(), invitation_id)
    flash(f"Revoked the invitation of {invitation.email}.", "success")
    return redirect(url_for(".show_members"))


def describe_addresses(emails: list[str], noun: str) -> str:
    address_list = textwrap.shorten(
        ", ".join(emails), MAX_ADDRESS_LIST_LENGTH, placeholder=" and others", break_on_hyphens=False
    )
    return f"{format_count(len(emails), noun)}: {address_list}"
