from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists

from countersign.core.database import commit_before_request, db, list_foreign_keys_to
from countersign.core.runtime import get_now
from countersign.images.encoding import encode_image
from countersign.images.models import Image
from countersign.organizations.models import Membership

UNUSED_IMAGE_RETENTION = timedelta(days=30)


def commit_new_image(membership: Membership, file_content: bytes) -> Image:
    commit_before_request()
    encoded = encode_image(file_content)
    image = Image(
        org_id=membership.org_id,
        uploaded_by_id=membership.user_id,
        content=encoded.content,
        width=encoded.width,
        height=encoded.height,
        created_at=get_now(),
    )
    db.session.add(image)
    db.session.commit()
    return image


def commit_unused_image_deletion() -> list[UUID]:
    """Delete the unreferenced images past UNUSED_IMAGE_RETENTION."""
    deleted_ids = delete_unreferenced_images(Image.created_at < get_now() - UNUSED_IMAGE_RETENTION)
    db.session.commit()
    return deleted_ids


def delete_unreferenced_images(condition: ColumnElement[bool]) -> list[UUID]:
    """Delete the matching images that no foreign key of any table refers to, in the caller's transaction."""
    unreferenced_filters = [
        ~exists().where(foreign_key.parent == Image.id) for foreign_key in list_foreign_keys_to(Image.__tablename__)
    ]
    return list(db.session.scalars(delete(Image).where(condition, *unreferenced_filters).returning(Image.id)))
