"""Makes FakeGraphApi, whose state is in memory, agree with a database that an earlier run filled."""

from collections.abc import Callable, Sequence

from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, Campaign
from countersign.core.database import db
from dev.agency import fill_agency
from tests.fakes.graph_api import FakeGraphApi


def load_cached_objects(graph: FakeGraphApi) -> None:
    """Replace the fake's data with the agency plus the cached values. POST /control/reset returns to this state."""
    accounts = db.session.scalars(select(AdAccount)).all()
    # If two organizations cache the same object, the latest read is loaded last.
    campaigns = db.session.scalars(select(Campaign).order_by(Campaign.synced_at)).all()
    ad_sets = db.session.scalars(select(AdSet).order_by(AdSet.synced_at)).all()
    ads = db.session.scalars(select(Ad).order_by(Ad.synced_at)).all()
    db.session.close()
    parents: list[AdAccount | Campaign | AdSet] = [*accounts, *campaigns, *ad_sets]
    external_ids = {row.id: row.external_id for row in parents}

    def load_data(graph: FakeGraphApi) -> None:
        fill_agency(graph)
        graph.load_initial_data = load_data
        for campaign in campaigns:
            load_object(graph, campaign, external_ids[campaign.ad_account_id], graph.add_campaign)
        for ad_set in ad_sets:
            load_object(graph, ad_set, external_ids[ad_set.campaign_id], graph.add_ad_set)
        for ad in ads:
            load_object(graph, ad, external_ids[ad.ad_set_id], graph.add_ad)
        skip_used_ids(graph, [*campaigns, *ad_sets, *ads])

    with graph.lock:
        graph.reset()
        load_data(graph)


def load_object(
    graph: FakeGraphApi, row: Campaign | AdSet | Ad, parent_id: str, add_record: Callable[..., object]
) -> None:
    if graph.find_node(parent_id) is None:
        return
    record = graph.find_ad_object(row.external_id) or add_record(parent_id, external_id=row.external_id)
    values: dict[str, object] = {"name": row.name, "status": row.status}
    if not isinstance(row, Ad):
        values |= {
            "daily_budget": row.daily_budget_minor,
            "lifetime_budget": row.lifetime_budget_minor,
            "updated_time": row.platform_updated_at,
        }
    if isinstance(row, Campaign):
        values |= {"spend_cap": row.spend_cap_minor, "objective": row.objective}
    for name, value in values.items():
        setattr(record, name, value)


def skip_used_ids(graph: FakeGraphApi, rows: Sequence[Campaign | AdSet | Ad]) -> None:
    """Advance the id sequence past the objects that applies created in an earlier run."""
    last_id = max((int(row.external_id) for row in rows if graph.find_ad_object(row.external_id)), default=0)
    while int(graph.generate_id()) < last_id:
        pass
