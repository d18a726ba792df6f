"""Operator commands: `python -m tuckleaf.commands --help`. They read the API's settings."""

import argparse

from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory, close_connections, create_session_factory
from tuckleaf.services import maintenance


def reset_epoch(database: SessionFactory) -> None:
    with database.begin() as session:
        maintenance.reset_epoch(session)
    print("Changed the sync epoch, and revoked every sign-in, email code and share link.")


def rotate_keys(database: SessionFactory) -> None:
    row_count = maintenance.rotate_keys(database)
    print(f"Re-encrypted {row_count} rows with the first key of ENCRYPTION_KEYS.")


def run_command() -> None:
    parser = argparse.ArgumentParser(prog="python -m tuckleaf.commands")
    commands = parser.add_subparsers(required=True)
    commands.add_parser(
        "reset-epoch", help="after a restore: make phones resend, and revoke all tokens and links"
    ).set_defaults(handler=reset_epoch)
    commands.add_parser(
        "rotate-keys", help="re-encrypt all stored values with the newest key"
    ).set_defaults(handler=rotate_keys)
    arguments = parser.parse_args()

    database = create_session_factory(Settings())
    arguments.handler(database)
    close_connections(database)


if __name__ == "__main__":
    run_command()
