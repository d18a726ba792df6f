"""Publishing jobs to Celery's Redis broker."""

import logging
import ssl

from celery import Celery
from kombu.exceptions import OperationalError

from tuckleaf.config import Settings
from tuckleaf.errors import ApiError
from tuckleaf.services.code_mail import CodeMailJob

SEND_CODE_TASK = "send_code"
BROKER_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


def create_celery_app(settings: Settings) -> Celery:
    """Configure Celery. It connects on first use."""
    app = Celery("tuckleaf", broker=settings.redis_url, set_as_current=False)
    if settings.redis_url.startswith("rediss://"):
        # Celery's default accepts any certificate.
        app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return app


class CeleryMailQueue:
    """Makes one short attempt to publish, so that a request never waits for Redis to return."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery_app(settings)
        self._celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        }

    def enqueue(self, job: CodeMailJob) -> None:
        try:
            with self._celery.connection_for_write() as connection:
                self._celery.send_task(
                    SEND_CODE_TASK, job, connection=connection, retry=False, ignore_result=True
                )
        except OperationalError:
            logger.warning("Publishing a mail job to REDIS_URL failed.")
            raise ApiError(503, "mail_unavailable", "The mail queue is unavailable.") from None
