"""Registration of the operator commands."""

from click import Command
from flask import Flask

from countersign.cli import assistant, business_managers, operations, organizations, sessions

COMMANDS: list[Command] = [
    assistant.run_check_assistant,
    business_managers.run_check_connection,
    business_managers.run_connect_business_manager,
    business_managers.run_disconnect_business_manager,
    business_managers.run_sync,
    operations.run_after_restore,
    operations.run_rotate_encryption_key,
    organizations.run_add_member,
    organizations.run_create_organization,
    organizations.run_list_organizations,
    sessions.run_confirm_session,
    sessions.run_list_sessions,
]


def register_commands(app: Flask) -> None:
    for command in COMMANDS:
        app.cli.add_command(command)
