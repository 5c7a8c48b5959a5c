from pathlib import Path

from alembic import command
from alembic.config import Config

MIGRATIONS_DIRECTORY = Path(__file__).parent


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "farelane:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    config = create_alembic_config(database_url)
    config.attributes["is_upgrade_to_head"] = True
    command.upgrade(config, "head")
