"""Commands of the `flask` tool."""

import click
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError

from waijai.errors import ConflictError
from waijai.schemas.auth import EmailAddress
from waijai.services.accounts.sign_up import create_admin_user
from waijai.services.hires import reference_texts


@click.command("create-admin")
@click.argument("email")
@with_appcontext
def create_admin(email: str) -> None:
    """Create an admin, who signs in to the app with a code sent to EMAIL."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
        create_admin_user(address)
    except ValidationError as error:
        raise click.BadParameter(f"{email!r} is not an email address") from error
    except ConflictError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Created the admin {address}.")


@click.command("remask-references")
@with_appcontext
def remask_references() -> None:
    """Apply the current mask to the original text of every reference and reply."""
    click.echo(f"Changed {reference_texts.remask_references()} references.")
