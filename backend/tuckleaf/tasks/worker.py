"""The job worker and its schedule: `celery --app tuckleaf.tasks.worker worker --beat`."""

from datetime import timedelta
from functools import partial

from sqlalchemy.exc import OperationalError

from tuckleaf.config import Settings
from tuckleaf.database import create_session_factory
from tuckleaf.services.cleanup import delete_expired_credentials
from tuckleaf.services.code_mail import CodeMailJob, deliver_code
from tuckleaf.services.shares.lifecycle import expire_shares
from tuckleaf.services.smtp import SmtpError, send_smtp_mail
from tuckleaf.tasks.queue import SEND_CODE_TASK, create_celery_app

CLEANUP_TASK = "clean_up"
CLEANUP_INTERVAL = timedelta(minutes=10)

settings = Settings()
database = create_session_factory(settings)
app = create_celery_app(settings)
app.conf.update(
    task_acks_late=True,
    task_ignore_result=True,
    broker_connection_max_retries=None,
    beat_schedule={CLEANUP_TASK: {"task": CLEANUP_TASK, "schedule": CLEANUP_INTERVAL}},
)


# The retries outlast a code's lifetime, and a job whose code has expired ends without sending.
@app.task(
    name=SEND_CODE_TASK,
    autoretry_for=(SmtpError, OperationalError),
    retry_backoff=2,
    retry_backoff_max=60,
    retry_jitter=False,
    max_retries=20,
)
def send_code(code_id: str, encrypted_code: str) -> None:
    deliver_code(database, CodeMailJob(code_id, encrypted_code), partial(send_smtp_mail, settings))


@app.task(name=CLEANUP_TASK)
def clean_up() -> None:
    with database.begin() as session:
        expire_shares(session)
    with database.begin() as session:
        delete_expired_credentials(session)
