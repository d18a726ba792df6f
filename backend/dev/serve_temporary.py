"""Start the development API on a database that is dropped on exit, for end-to-end tests."""

import os

from dev.database import create_temporary_database
from dev.serve import start_server

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        start_server()
