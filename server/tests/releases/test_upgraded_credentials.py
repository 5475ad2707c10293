from datetime import timedelta

from sqlalchemy import select

from countersign.auth.models import DeviceSession
from countersign.core.database import db
from countersign.organizations.models import Organization
from tests.releases import release_0_1_0 as release


def test_session_token_of_the_release_is_accepted(writable_deployment):
    assert writable_deployment.fetch_json("/me")["email"] == release.OWNER_EMAIL


def test_password_of_the_release_is_accepted(writable_deployment):
    client = writable_deployment.sign_in(release.APPLIER_EMAIL)

    assert client.get("/me").json["name"] == "Theo Brandt"


def test_request_to_meta_carries_the_stored_token(writable_deployment):
    """The Graph API refuses any other token, and any proof that is not signed with the stored app secret."""
    writable_deployment.graph.add_page("act_2001", "Page in Meta")

    options = writable_deployment.fetch_json(f"/accounts/{release.USD_ACCOUNT_ID}/plan-options")

    assert [page["name"] for page in options["pages"]] == ["Page in Meta"]


def test_organization_of_the_release_does_not_confirm_new_devices(writable_deployment):
    assert not db.session.get_one(Organization, release.ORG_ID).confirm_new_devices


def test_session_of_the_release_lasts_180_days_from_its_last_use(writable_deployment):
    lifetimes = {session.expires_at - session.last_seen_at for session in db.session.scalars(select(DeviceSession))}

    assert lifetimes == {timedelta(days=180)}
