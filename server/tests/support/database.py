from sqlalchemy import select

from visitail.models import Base


def read_all_rows(context):
    with context.engine.connect() as connection:
        return [
            row
            for table in Base.metadata.sorted_tables
            for row in connection.execute(select(table))
        ]
