from sqlalchemy import ForeignKey

from countersign.core.database import Base


def list_foreign_keys_to(table_name: str) -> list[ForeignKey]:
    target_table = Base.metadata.tables[table_name]
    return [
        foreign_key
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(target_table)
    ]
