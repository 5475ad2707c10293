"""Commands for the assistant's model."""

import click
from flask.cli import with_appcontext

from countersign.assistant.model_check import check_model
from countersign.core.runtime import get_adapters


@click.command("check-assistant")
@with_appcontext
def run_check_assistant() -> None:
    """Try the configured model with one tool call and one image. No stored data is sent."""
    model = get_adapters().assistant_model
    if model is None:
        raise click.ClickException("No model is configured. Set ASSISTANT_BASE_URL and ASSISTANT_MODEL_NAME.")
    for result in check_model(model):
        if result.problem:
            raise click.ClickException(f"{result.name}: {result.problem}.")
        click.echo(f"{result.name}: passed")
