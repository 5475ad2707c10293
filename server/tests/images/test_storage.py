from uuid import UUID

import pytest
from sqlalchemy import update
from sqlalchemy.exc import ProgrammingError

from countersign.core.database import db
from countersign.images.models import Image
from countersign.images.storage import commit_unused_image_deletion
from tests.support.image_requests import upload_image
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import submit_proposal


def test_unused_image_is_hidden_even_from_an_owner(member, owner):
    assert owner.client.get(f"/images/{upload_image(member)}").status_code == 404


def test_uploader_loses_the_image_with_the_membership(member):
    image_id = upload_image(member)
    db.session.delete(member.membership)
    db.session.commit()

    assert member.client.get(f"/images/{image_id}").status_code == 404


def test_content_is_immutable(member):
    upload_image(member)

    with pytest.raises(ProgrammingError, match="images_immutable_content"):
        db.session.execute(update(Image).values(content=b"other"))


def test_only_old_images_without_a_use_are_deleted(member, graph, account, clock):
    submit_proposal(member, build_plan_body(graph, account, member))
    old_id = upload_image(member)
    clock.advance(days=2)
    upload_image(member)
    clock.advance(days=29)

    assert commit_unused_image_deletion() == [UUID(old_id)]
