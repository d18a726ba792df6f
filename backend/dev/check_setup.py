"""Exit with one line if a package is missing or PostgreSQL is unreachable. Run before the tests."""

import dev.serve  # noqa: F401 (it exits if a package is missing)
from dev.database import connect_to_server
from dev.errors import exit_on_setup_error
from dev.settings import get_database_url

if __name__ == "__main__":
    with exit_on_setup_error():
        connect_to_server(get_database_url()).close()
