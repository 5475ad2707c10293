from uuid import UUID

import click
from flask.cli import with_appcontext

from countersign.ad_accounts.queries import find_account_id
from countersign.cli.lookups import get_organization, get_user
from countersign.operations.member_access import commit_new_member, commit_new_organization
from countersign.organizations.members import (
    MAX_NAME_LENGTH,
    AlreadyMemberError,
    list_organizations,
)
from countersign.organizations.models import Role


@click.command("create-organization")
@click.option("--name", required=True)
@click.option("--owner", "owner_email", required=True, help="Email of a user who has signed up.")
@with_appcontext
def run_create_organization(name: str, owner_email: str) -> None:
    """Create an organization with its first owner, and print its id."""
    name = name.strip()
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise click.BadParameter(f"Must have 1 to {MAX_NAME_LENGTH} characters.", param_hint="--name")
    click.echo(commit_new_organization(name, get_user(owner_email)).id)


@click.command("list-organizations")
@with_appcontext
def run_list_organizations() -> None:
    """Print the id and name of each organization."""
    for organization in list_organizations():
        click.echo(f"{organization.id}  {organization.name}")


@click.command("add-member")
@click.option("--org", "org_id", required=True, type=click.UUID, help="Id of the organization.")
@click.option("--email", required=True, help="Email of a user who has signed up.")
@click.option("--role", required=True, type=click.Choice(Role, case_sensitive=False))
@click.option(
    "--account",
    "account_external_ids",
    multiple=True,
    help="Meta id of an ad account that the member may access. Repeat it for several. Default: all accounts.",
)
@with_appcontext
def run_add_member(org_id: UUID, email: str, role: Role, account_external_ids: tuple[str, ...]) -> None:
    """Add a user to an organization."""
    organization, user = get_organization(org_id), get_user(email)
    account_ids = sorted({get_account_id(org_id, external_id) for external_id in account_external_ids})
    try:
        commit_new_member(organization, user, role, account_ids or None)
    except AlreadyMemberError:
        raise click.ClickException(f"{user.email} is already a member of {organization.name}.") from None
    click.echo(f"Added {user.email} to {organization.name} as {role}.")


def get_account_id(org_id: UUID, external_id: str) -> UUID:
    """Accept external_id with or without the "act_" prefix, which Ads Manager does not show."""
    prefixed_id = f"act_{external_id.strip().lower().removeprefix('act_')}"
    account_id = find_account_id(org_id, prefixed_id)
    if account_id is None:
        raise click.ClickException(f"The organization has no ad account {prefixed_id}.")
    return account_id
