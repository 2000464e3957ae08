import logging

from branchlight.celery_queue import create_celery


def test_celery_keeps_the_configured_log_level(settings, caplog):
    caplog.set_level(logging.INFO)

    create_celery(settings).log.setup_logging_subsystem()

    assert logging.getLogger().level == logging.INFO
