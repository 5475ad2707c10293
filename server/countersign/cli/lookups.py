"""Lookup of the rows that command options name."""

from uuid import UUID

import click

from countersign.auth.models import User
from countersign.auth.users import find_user_by_email
from countersign.core.database import db
from countersign.organizations.models import Organization


def get_organization(org_id: UUID) -> Organization:
    organization = db.session.get(Organization, org_id)
    if organization is None:
        raise click.ClickException(f"No organization has the id {org_id}. Run list-organizations to see the ids.")
    return organization


def get_user(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No user has the email {email}. They must first sign up and confirm the code.")
    return user
