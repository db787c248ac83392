import json
from pathlib import Path

import click

from kickslot.app import create_api
from kickslot.core.migrations import migrate_database
from kickslot.production import create_production_worker


@click.group()
def cli() -> None:
    """Operate the Kickslot server."""


@cli.command("migrate")
@click.option("--database-url", envvar="DATABASE_URL", required=True, show_envvar=True)
def run_migrations(database_url: str) -> None:
    """Upgrade the database to the current schema."""
    migrate_database(database_url)


@cli.command("celery", context_settings={"ignore_unknown_options": True})
@click.argument("arguments", nargs=-1)
def run_celery(arguments: tuple[str, ...]) -> None:
    """Run a Celery command, such as `worker` or `beat`."""
    create_production_worker().start(list(arguments))


@cli.command("openapi")
@click.argument("output_path", type=click.Path(path_type=Path))
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
