import pytest

from countersign.ad_accounts.models import BusinessManager
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.fakes.graph_api.errors import NAMED_ERRORS
from tests.support.syncs import list_rows

SECRET_VARIABLES = {"META_ACCESS_TOKEN": ACCESS_TOKEN, "META_APP_SECRET": APP_SECRET}


@pytest.fixture
def business(graph):
    return graph.add_business("Harbor Agency")


@pytest.fixture
def run_command(app, organization):
    def invoke_command(name, *arguments, **options):
        return app.test_cli_runner().invoke(args=[name, "--org", str(organization.id), *arguments], **options)

    return invoke_command


@pytest.fixture
def run_connect(run_command, business):
    arguments = ("connect-business-manager", "--business-id", business.id, "--app-id", APP_ID)
    return lambda **options: run_command(*arguments, **options)


def test_connect_prompts_for_the_secrets_without_showing_them(run_connect):
    result = run_connect(input=f"{ACCESS_TOKEN}\n{APP_SECRET}\n", env=dict.fromkeys(SECRET_VARIABLES))

    assert "Connected Harbor Agency" in result.output
    assert [secret for secret in SECRET_VARIABLES.values() if secret in result.output] == []


def test_connect_names_the_missing_permission(graph, run_connect):
    graph.tokens[ACCESS_TOKEN].scopes.remove("ads_management")

    result = run_connect(env=SECRET_VARIABLES)

    expected_output = "Error: The access token lacks these permissions: ads_management. Nothing was saved.\n"
    assert result.exit_code == 1
    assert result.output == expected_output


def test_sync_reports_each_account(graph, business, run_connect, run_command):
    graph.add_account(business.id, "Books", external_id="act_1")
    graph.add_account(business.id, "Swim", external_id="act_2", error="permission_missing")
    run_connect(env=SECRET_VARIABLES)

    assert run_command("sync").stdout.splitlines() == [
        f"{business.id}  Harbor Agency: synced",
        "act_1  Books: synced",
        f"act_2  Swim: unreadable (permission_missing): {NAMED_ERRORS['permission_missing'][1]['message']}",
    ]


def test_disconnect_marks_the_business_manager(business, run_connect, run_command):
    run_connect(env=SECRET_VARIABLES)

    run_command("disconnect-business-manager", "--business-id", business.id)

    assert [row.connected for row in list_rows(BusinessManager)] == [False]
