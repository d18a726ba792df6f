from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from dev.mail import InProcessMailQueue
from tests.support.devices import sign_up_device
from tests.support.mail import request_confirmation_code
from tests.support.settings import build_test_settings
from tuckleaf.clock import get_current_time
from tuckleaf.main import create_app
from tuckleaf.models import EmailCode, RateLimitCounter, SignIn
from tuckleaf.services.cleanup import delete_expired_credentials


@pytest.mark.parametrize(
    ("elapsed_time", "expected_models"),
    [
        (timedelta(minutes=1), {EmailCode, RateLimitCounter, SignIn}),
        (timedelta(minutes=16), {RateLimitCounter, SignIn}),
        (timedelta(days=179), {SignIn}),
        (timedelta(days=181), set()),
    ],
)
def test_cleanup_deletes_only_expired_rows(isolated_database_url, elapsed_time, expected_models):
    app = create_app(build_test_settings(isolated_database_url))
    database = app.state.database
    app.state.mail_queue = InProcessMailQueue(database, [].append)
    with TestClient(app) as client:
        request_confirmation_code(sign_up_device(client))

        with time_machine.travel(get_current_time() + elapsed_time), database.begin() as session:
            delete_expired_credentials(session)
            remaining_models = {
                model
                for model in (EmailCode, RateLimitCounter, SignIn)
                if session.scalar(select(func.count()).select_from(model))
            }

    assert remaining_models == expected_models
