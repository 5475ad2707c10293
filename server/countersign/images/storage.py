from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists

from countersign.core.database import Base, db
from countersign.core.runtime import get_now
from countersign.images.encoding import encode_image
from countersign.images.models import Image
from countersign.organizations.models import Membership

UNUSED_IMAGE_RETENTION = timedelta(days=30)


def store_image(membership: Membership, file_content: bytes) -> Image:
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


def delete_unused_images() -> list[UUID]:
    """Delete the images past UNUSED_IMAGE_RETENTION that no foreign key of any table refers to."""
    unreferenced_filters = [
        ~exists().where(foreign_key.parent == Image.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(Base.metadata.tables[Image.__tablename__])
    ]
    statement = delete(Image).where(Image.created_at < get_now() - UNUSED_IMAGE_RETENTION, *unreferenced_filters)
    deleted_ids = list(db.session.scalars(statement.returning(Image.id)))
    db.session.commit()
    return deleted_ids
