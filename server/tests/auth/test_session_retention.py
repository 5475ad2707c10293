import pytest
from sqlalchemy import func, select

from countersign.auth.devices import revoke_sessions
from countersign.auth.models import DeviceSession
from countersign.auth.tasks import prune_sessions
from countersign.core.database import db


def count_sessions():
    return db.session.scalar(select(func.count()).select_from(DeviceSession))


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (91, 0)])
def test_revoked_session_is_deleted_after_90_days(member, clock, elapsed_days, expected_count):
    revoke_sessions(member.user.id, actor_id=None)
    db.session.commit()
    clock.advance(days=elapsed_days)

    prune_sessions()

    assert count_sessions() == expected_count


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(119, 1), (121, 0)])
def test_idle_session_is_deleted_90_days_after_it_expired(member, clock, elapsed_days, expected_count):
    clock.advance(days=elapsed_days)

    prune_sessions()

    assert count_sessions() == expected_count
