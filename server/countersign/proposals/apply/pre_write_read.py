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
from countersign.proposals.changes.definition import ChangeDefinition
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import Proposal
from countersign.proposals.snapshots import MetaSnapshot, fetch_baseline_snapshot
from countersign.proposals.targets import Target, get_target


@dataclass(frozen=True)
class PreWriteRead:
    snapshot: MetaSnapshot
    # None for a pause, which depends on nothing in the account and needs the fewest requests.
    account: PlatformAdAccount | None
    usage: GraphUsage | None
    ended_at: datetime


def fetch_pre_write_read(client: GraphClient, target: Target, definition: ChangeDefinition) -> PreWriteRead:
    """The target is read last, so that the write follows that read most closely."""
    account = None if definition.stops_delivery else fetch_account(client, target.campaign.account.external_id)
    snapshot = fetch_baseline_snapshot(client, target, definition)
    return PreWriteRead(snapshot, account, client.last_usage, get_now())


def find_baseline_differences(proposal: Proposal, read: PreWriteRead) -> list[JsonObject]:
    currency = (read.account or proposal.account).currency
    values = build_baseline(get_target(proposal), get_change_definition(proposal.type), read.snapshot, currency)
    return find_differences(proposal.baseline, values)


def store_pre_write_read(target: Target, read: PreWriteRead) -> None:
    """Update the cache, so that Propose again starts from the current values. The caller commits."""
    if read.account:
        update_account_details(target.campaign.account, read.account)
    store_snapshot(target, read.snapshot)
