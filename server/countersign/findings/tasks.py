from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.findings.evaluation import evaluate_findings


@shared_task(name="findings.evaluate-organization")
def evaluate_organization(org_id: str) -> None:
    """Apply a changed alert rule ahead of each account's next sync, which would otherwise do it."""
    for account in db.session.scalars(select(AdAccount).filter_by(org_id=UUID(org_id), readable=True)).all():
        evaluate_findings(account)
        db.session.commit()
