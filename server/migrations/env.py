from alembic import context

from visitail.database import create_database_engine
from visitail.models import Base
from visitail.settings import DatabaseSettings

# A caller of Alembic's Python API passes the URL; the command line reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
