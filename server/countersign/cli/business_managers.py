import os
import time
from uuid import UUID

import click
from flask.cli import with_appcontext

from countersign.ad_accounts.connections import commit_connection, commit_disconnection
from countersign.ad_accounts.errors import ConnectionRefusalError
from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.ad_accounts.queries import find_business_manager, list_synced_sources
from countersign.cli.lookups import get_organization
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphCredentials
from countersign.sync.connection_check.models import Outcome
from countersign.sync.connection_check.reports import CheckReport, build_report, list_check_reports
from countersign.sync.connection_check.runs import POLL_INTERVAL, commit_check_request, commit_check_run
from countersign.sync.refresh import sync_organization

org_option = click.option("--org", "org_id", required=True, type=click.UUID, help="Id of the organization.")
business_option = click.option("--business-id", required=True, help="Meta id of the business manager.")


@click.command("connect-business-manager")
@org_option
@business_option
@click.option("--app-id", required=True, help="Id of the Meta app that issued the token.")
@with_appcontext
def run_connect_business_manager(org_id: UUID, business_id: str, app_id: str) -> None:
    """Connect a business manager, or replace its credentials.

    The system-user token and the app secret come from META_ACCESS_TOKEN and META_APP_SECRET, or from hidden prompts.
    """
    organization = get_organization(org_id)
    access_token = read_secret("META_ACCESS_TOKEN", "System-user token")
    credentials = GraphCredentials(access_token, app_id, read_secret("META_APP_SECRET", "App secret"))
    try:
        result = commit_connection(organization.id, business_id, credentials)
    except ConnectionRefusalError as error:
        raise click.ClickException(f"{error.message}. Nothing was saved.") from None
    click.echo(f"Connected {result.business_manager.name}. Ad accounts found: {result.account_count}.")
    if expires_at := result.business_manager.token_expires_at:
        click.echo(f"The token expires on {expires_at:%Y-%m-%d}.")
    if result.missing_page_scopes:
        click.echo(f"To create ads, the token also needs: {', '.join(result.missing_page_scopes)}.")


@click.command("disconnect-business-manager")
@org_option
@business_option
@with_appcontext
def run_disconnect_business_manager(org_id: UUID, business_id: str) -> None:
    """Erase a business manager's credentials. Its history stays."""
    business_manager = find_business_manager(get_organization(org_id).id, business_id.strip())
    if business_manager is None:
        raise click.ClickException(f"The organization has no business manager {business_id}.")
    commit_disconnection(business_manager)
    click.echo(f"Disconnected {business_manager.name}.")


@click.command("sync")
@org_option
@with_appcontext
def run_sync(org_id: UUID) -> None:
    """Sync an organization now, and print the result for each business manager and ad account."""
    started_at = get_now()
    sync_organization(get_organization(org_id).id)
    db.session.expire_all()
    sources = list_synced_sources(org_id)
    if not sources:
        raise click.ClickException("The organization has no business manager. Run connect-business-manager first.")
    for source in sources:
        is_synced = source.last_synced_at is not None and source.last_synced_at >= started_at
        click.echo(f"{source.external_id}  {source.name}: {'synced' if is_synced else describe_failure(source)}")


def read_secret(variable_name: str, prompt: str) -> str:
    """Secrets are not options, because arguments appear in the process list and the shell history."""
    return os.environ.get(variable_name) or str(click.prompt(prompt, hide_input=True))


def describe_failure(source: BusinessManager | AdAccount) -> str:
    if source.is_sync_running:
        return "a worker is syncing it"
    if source.sync_deferred_until:
        return f"rate limited until {source.sync_deferred_until:%H:%M} UTC"
    outcome = f"unreadable ({source.unreadable_reason})" if source.unreadable_reason else "failed"
    return f"{outcome}: {source.sync_error_message}" if source.sync_error_message else outcome


@click.command("check-connection")
@org_option
@click.option("--business-id", help="Meta id of one business manager. The default is every connected one.")
@with_appcontext
def run_check_connection(org_id: UUID, business_id: str | None) -> None:
    """Try every kind of read on each ad account, and print what works. Nothing is changed at Meta.

    The exit status is 1 if a read failed.
    """
    business_managers = [
        source
        for source in list_synced_sources(get_organization(org_id).id)
        if isinstance(source, BusinessManager) and source.connected and business_id in (None, source.external_id)
    ]
    if not business_managers:
        raise click.ClickException("The organization has no such connection. Run connect-business-manager first.")
    outcomes = [outcome for business_manager in business_managers for outcome in check_connection(business_manager)]
    click.echo("No read shows whether the Meta app is published. Until it is, new ads fail with error 1885183.")
    if Outcome.FAILED in outcomes:
        raise click.ClickException("Some reads failed.")


def check_connection(business_manager: BusinessManager) -> list[Outcome]:
    """Run the checks in this process, which needs no worker, and print each report once it has finished."""
    commit_check_request(business_manager)
    outcomes: dict[UUID, Outcome] = {}
    while reports := [report for report in list_check_reports(business_manager.id) if report.check.id not in outcomes]:
        for report in reports:
            commit_check_run(report.check.id, is_due_required=False)
            if report.check.is_finished:
                finished_report = build_report(report.check)
                outcomes[report.check.id] = finished_report.outcome
                print_report(finished_report)
        if pending_count := sum(report.check.id not in outcomes for report in reports):
            click.echo(f"Waiting for Meta's background report or request limit: {pending_count} left.", err=True)
            time.sleep(POLL_INTERVAL.total_seconds())
    return list(outcomes.values())


def print_report(report: CheckReport) -> None:
    click.echo(f"{report.check.source.external_id}  {report.check.source.name}: {report.outcome}")
    for result in report.results:
        click.echo(f"  {result.outcome:8} {result.label}{': ' if result.detail else ''}{result.detail}")
    if tier_text := report.describe_tier():
        click.echo(f"  {tier_text}")
