"""`dev.serve_temporary`, tuned for the sync simulation. It runs one worker, in this process."""

import os
import runpy
from dataclasses import replace

from tuckleaf.services import credentials
from tuckleaf.services.passwords import password_context
from tuckleaf.services.sync import pull

MIN_BCRYPT_ROUNDS = 4
# Small enough that a simulated diary takes several pages.
PAGE_SIZE = 6
MAX_SIGNUP_COUNT = 1_000_000

if __name__ == "__main__":
    password_context.update(bcrypt_sha256__default_rounds=MIN_BCRYPT_ROUNDS)
    pull.PAGE_SIZE = PAGE_SIZE
    credentials.SIGNUPS_PER_ADDRESS = replace(
        credentials.SIGNUPS_PER_ADDRESS, max_attempt_count=MAX_SIGNUP_COUNT
    )
    os.environ["WORKER_COUNT"] = "1"
    runpy.run_module("dev.serve_temporary", run_name="__main__")
