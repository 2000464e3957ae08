import pytest

from test.faults.mixed.run import run_mixed_operations


@pytest.mark.timeout(600)
@pytest.mark.parametrize("storage", ["disk", pytest.param("s3", marks=pytest.mark.integration)])
async def test_mixed_operations_under_faults_lose_nothing(cluster, storage):
    report = await run_mixed_operations(
        cluster,
        seed=1,
        account_count=5,
        operation_count=400,
        fault_repeat_count=1,
        uses_s3=storage == "s3",
    )

    assert report.acknowledged_message_count > 0
    assert report.retried_request_count > 0
    assert report.lost_message_ids == []
    assert report.stuck_reply_ids == []
    assert report.unbalanced_user_ids == []
    assert report.unexpected_errors == {}
