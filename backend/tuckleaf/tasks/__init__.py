"""Background jobs. The API publishes through `queue`, and Celery runs `worker`."""
