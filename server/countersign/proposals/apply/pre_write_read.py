"""The read from Meta that decides whether a change is written."""

from dataclasses import dataclass
from datetime import datetime

from countersign.ad_accounts.cache import update_account_details
from countersign.core.database import JsonObject
from countersign.core.runtime import get_now
from countersign.meta_api.accounts import PlatformAdAccount, fetch_account
from countersign.meta_api.client import GraphClient
from countersign.meta_api.usage import GraphUsage
from countersign.proposals.baseline import build_baseline, find_differences
from countersign.proposals.cache_updates import store_snapshot
from countersign.proposals.changes.registry import adds_spend, get_change_definition
from countersign.proposals.changes.spend_floor import fetch_spend_floors
from countersign.proposals.models import Proposal
from countersign.proposals.snapshots import MetaSnapshot, fetch_baseline_snapshot
from countersign.proposals.targets import Target, TargetKind, get_target


@dataclass(frozen=True)
class PreWriteRead:
    snapshot: MetaSnapshot
    # None for a pause, which depends on nothing in the account and needs the fewest requests.
    account: PlatformAdAccount | None
    # By ad set, if the change reduces an ad set's budget and Meta reported today's spend.
    spend_floors: dict[str, int] | None
    usage: GraphUsage | None
    ended_at: datetime


def fetch_pre_write_read(client: GraphClient, proposal: Proposal) -> PreWriteRead:
    """The target is read last, so that the write follows that read most closely."""
    target, definition = get_target(proposal), get_change_definition(proposal.type)
    account = None if definition.stops_delivery else fetch_account(client, proposal.account.external_id)
    spend_floors = fetch_spend_floors(client, target.campaign) if find_reduced_ad_set_budget(proposal) else None
    # The guard stores each response's usage, which can wait for a lock or a connection. The verification stores it.
    client.quota_guard = None
    snapshot = fetch_baseline_snapshot(client, target, definition)
    return PreWriteRead(snapshot, account, spend_floors, client.last_usage, get_now())


def find_reduced_ad_set_budget(proposal: Proposal) -> int | None:
    if get_target(proposal).kind is not TargetKind.AD_SET or adds_spend(proposal):
        return None
    return get_change_definition(proposal.type).get_spend_change(proposal.after).daily_budget_minor


def find_baseline_differences(proposal: Proposal, read: PreWriteRead) -> list[JsonObject]:
    currency = (read.account or proposal.account).currency
    values = build_baseline(get_target(proposal), get_change_definition(proposal.type), read.snapshot, currency)
    return find_differences(proposal.baseline, values)


def store_pre_write_read(target: Target, read: PreWriteRead) -> None:
    """Update the cache, so that Propose again starts from the current values. The caller commits."""
    if read.account:
        update_account_details(target.campaign.account, read.account)
    store_snapshot(target, read.snapshot)
