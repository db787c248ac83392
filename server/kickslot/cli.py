import json
from pathlib import Path

import click
from sqlalchemy.orm import Session

from kickslot.accounts.schemas import normalize_email
from kickslot.app import create_api
from kickslot.backoffice.admins import grant_admin_role
from kickslot.core.clock import SystemClock
from kickslot.core.database import create_database_engine
from kickslot.core.migrations import migrate_database
from kickslot.production import create_production_worker

database_url_option = click.option(
    "--database-url", envvar="DATABASE_URL", required=True, show_envvar=True
)


@click.group()
def cli() -> None:
    """Operate the Kickslot server."""


@cli.command("migrate")
@database_url_option
def run_migrations(database_url: str) -> None:
    """Upgrade the database to the current schema."""
    migrate_database(database_url)


@cli.command("create-admin")
@click.argument("email", type=normalize_email)
@database_url_option
def create_admin(email: str, database_url: str) -> None:
    """Let EMAIL sign in to the back-office."""
    engine = create_database_engine(database_url, pool_size=1)
    try:
        with Session(engine) as session, session.begin():
            grant_admin_role(session, email, SystemClock().get_time())
    except ValueError as error:
        raise click.ClickException(str(error)) from None
    finally:
        engine.dispose()
    click.echo(f"{email} is an admin, and can sign in at /admin.")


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
