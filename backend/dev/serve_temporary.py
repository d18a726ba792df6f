"""Start the development API on a database that is dropped on exit, for end-to-end tests."""

import os

from dev.database import create_temporary_database
from dev.errors import exit_on_setup_error
from dev.serve import start_server

if __name__ == "__main__":
    with exit_on_setup_error(), create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        start_server()
