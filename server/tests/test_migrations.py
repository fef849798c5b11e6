import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.backends import create_alembic_config
from visitail.models import Base


@pytest.fixture
def alembic_config(database_url):
    config = create_alembic_config(database_url)
    yield config
    command.upgrade(config, "head")


def test_migrations_produce_the_schema_of_the_models(context):
    with context.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table(context, alembic_config):
    command.downgrade(alembic_config, "base")

    assert inspect(context.engine).get_table_names() == ["alembic_version"]
