"""Commands that confirm a user's device while no code can be mailed."""

from uuid import UUID

import click
from flask.cli import with_appcontext

from countersign.auth.devices import list_active_sessions
from countersign.auth.session_confirmation import commit_session_confirmation
from countersign.auth.sessions import find_active_session
from countersign.cli.lookups import get_user


@click.command("list-sessions")
@click.option("--email", required=True)
@with_appcontext
def run_list_sessions(email: str) -> None:
    """Print the id, sign-in time, state and device name of each active session of a user, the newest first."""
    for session in list_active_sessions(get_user(email).id):
        state = "confirmed" if session.confirmed_at else "unconfirmed"
        # The device chooses its name, so control characters are escaped.
        click.echo(f"{session.id}  {session.created_at:%Y-%m-%d %H:%M:%S} UTC  {state:11}  {session.device_name!r}")


@click.command("confirm-session")
@click.option("--email", required=True)
@click.option("--session", "session_id", required=True, type=click.UUID, help="Id from list-sessions.")
@with_appcontext
def run_confirm_session(email: str, session_id: UUID) -> None:
    """Confirm a session without a mailed code. First ask the user, in person or by phone, when they signed in."""
    user, session = get_user(email), find_active_session(session_id)
    if session is None or session.user_id != user.id:
        raise click.ClickException(f"{user.email} has no active session {session_id}. Run list-sessions for the ids.")
    if session.confirmed_at is None:
        commit_session_confirmation(session, is_by_operator=True)
    click.echo(f"Confirmed {session.device_name!r} of {user.email}.")
