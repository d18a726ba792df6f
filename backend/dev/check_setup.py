"""Exit with one line if a package is missing or PostgreSQL is unreachable. Run before the tests."""

import sys

import dev.serve  # noqa: F401 (it exits if a package is missing)
from dev.database import DatabaseUnreachableError, connect_to_server
from dev.settings import get_database_url

if __name__ == "__main__":
    try:
        connect_to_server(get_database_url()).close()
    except DatabaseUnreachableError as error:
        sys.exit(str(error))
