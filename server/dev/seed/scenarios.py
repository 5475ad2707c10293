"""The seeded proposals, oldest first. Each is on a campaign of its own, so that none invalidates another."""

from dataclasses import dataclass

from countersign.organizations.models import Role
from countersign.proposals.models import ProposalState as State
from countersign.proposals.models import ProposalType

PAUSE, RESUME, BUDGET = ProposalType.PAUSE, ProposalType.RESUME, ProposalType.SET_DAILY_BUDGET


@dataclass(frozen=True)
class Scenario:
    state: State
    type: ProposalType
    campaign_name: str
    reason: str
    hours_ago: float
    # In Meta's unit for the currency.
    new_budget_minor: int | None = None
    # For an applied change: the budget that the campaign had before it reached the catalog's value.
    old_budget_minor: int | None = None
    ad_set_name: str | None = None
    proposer: Role = Role.MEMBER
    expires_in_hours: int = 24
    rejection_note: str = ""


SCENARIOS = (
    Scenario(
        State.APPLIED,
        PAUSE,
        "Tents | Creator Test",
        "The creator test has run for its two weeks and ROAS stayed near 1.4.",
        hours_ago=120,
    ),
    Scenario(
        State.APPLIED,
        BUDGET,
        "Modular Sofa | Launch",
        "The launch holds a ROAS above 3.5 and the client released the second part of the budget.",
        hours_ago=98,
        old_budget_minor=48_000,
        new_budget_minor=56_000,
    ),
    Scenario(
        State.REJECTED,
        BUDGET,
        "Starter Kit | Creator Videos",
        "The two new creator videos have a strong click-through rate. I would like to scale before the weekend.",
        hours_ago=75,
        new_budget_minor=110_000,
        rejection_note="Doubling is too much at once. Try 20% more and look again in three days.",
    ),
    Scenario(
        State.EXPIRED,
        RESUME,
        "Cold Brew Concentrate",
        "The concentrate is back in stock.",
        hours_ago=62,
        proposer=Role.APPLIER,
    ),
    Scenario(
        State.WITHDRAWN,
        PAUSE,
        "Crime Fiction Bundles",
        "The client thinks that two of the bundles are about to sell out.",
        hours_ago=50,
    ),
    Scenario(
        State.APPLIED,
        BUDGET,
        "Hojicha Latte Kit",
        "Cost per purchase has been stable for ten days, and stock is sufficient.",
        hours_ago=30,
        old_budget_minor=22_000,
        new_budget_minor=26_000,
        proposer=Role.ADMIN,
    ),
    Scenario(
        State.FAILED,
        BUDGET,
        "Service Bookings",
        "The workshop is fully booked for two weeks. Keep the campaign running at a minimum.",
        hours_ago=21,
        new_budget_minor=500,
    ),
    Scenario(
        State.OUT_OF_DATE,
        BUDGET,
        "Lighting | Catalog",
        "ROAS is above 4 and the daily budget is spent by early evening.",
        hours_ago=9,
        new_budget_minor=32_000,
    ),
    Scenario(
        State.APPROVED,
        BUDGET,
        "Signed First Editions",
        "New signed stock has arrived, and this is the account's best prospecting campaign.",
        hours_ago=6,
        new_budget_minor=16_000,
        expires_in_hours=72,
    ),
    Scenario(
        State.WAITING,
        BUDGET,
        "Teaware | Retargeting",
        "ROAS is around 6 and frequency is still low, so there is room to grow.",
        hours_ago=5,
        new_budget_minor=12_000,
        expires_in_hours=48,
    ),
    Scenario(
        State.APPROVED,
        PAUSE,
        "Skin Quiz | Traffic",
        "The quiz is offline while the client rebuilds it, so the clicks land on an error page.",
        hours_ago=4,
        proposer=Role.APPLIER,
    ),
    Scenario(
        State.WAITING,
        BUDGET,
        "Home Office | Prospecting",
        "People who recently moved buy at a lower cost than the broad audience.",
        hours_ago=3,
        new_budget_minor=25_000,
        ad_set_name="Recently moved",
        proposer=Role.APPROVER,
    ),
    Scenario(
        State.WAITING,
        RESUME,
        "Kids' Bikes",
        "The new sizes have arrived and the product pages are live again.",
        hours_ago=2,
        proposer=Role.APPLIER,
        expires_in_hours=168,
    ),
    Scenario(
        State.WAITING,
        PAUSE,
        "Trail Runners | Launch",
        "No purchases for a week at full spend. Pause it until the client has checked the checkout.",
        hours_ago=1,
        expires_in_hours=6,
    ),
    Scenario(
        State.APPLYING,
        BUDGET,
        "Basket Reminders",
        "The budget runs out by mid-afternoon at a ROAS of 7.",
        hours_ago=0.02,
        new_budget_minor=6_000,
    ),
)
