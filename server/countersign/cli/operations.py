"""Commands that act on every organization."""

from dataclasses import asdict

import click
from flask.cli import with_appcontext

from countersign.operations.key_rotation import MissingKeyError, commit_reencryption
from countersign.operations.restore import secure_restored_database


@click.command("rotate-encryption-key")
@with_appcontext
def run_rotate_encryption_key() -> None:
    """Encrypt the stored Meta credentials with the first key of TOKEN_ENCRYPTION_KEYS."""
    try:
        row_count = commit_reencryption()
    except MissingKeyError as error:
        advice = "Nothing was changed. Add its key to TOKEN_ENCRYPTION_KEYS, or disconnect it."
        raise click.ClickException(f"{error}. {advice}") from None
    click.echo(f"Re-encrypted business managers: {row_count}")


@click.command("after-restore")
@click.confirmation_option(prompt="Stop all writes, expire all open proposals and sign out every device?")
@with_appcontext
def run_after_restore() -> None:
    """Make a restored database safe. Run it before any other process starts."""
    for name, count in asdict(secure_restored_database()).items():
        click.echo(f"{name.replace('_', ' ').capitalize()}: {count}")
