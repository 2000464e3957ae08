import pytest

from branchlight.providers.gateway import FailureKind
from test.fakes.sample_image import draw_sample_image
from test.providers.streams import catch_failure

pytestmark = pytest.mark.parametrize("model_id", ["gpt-image-2.6-flare", "gemini-nano-banana-3"])


async def test_image_is_generated_from_the_prompt(gateway, model_id):
    image = await gateway.generate_image(model_id, "A lighthouse", None)

    assert image == draw_sample_image("A lighthouse")


@pytest.mark.parametrize(
    ("prompt", "key", "expected_kind"),
    [
        ("/refuse", None, FailureKind.REFUSED),
        ("/rate-limit", None, FailureKind.BUSY),
        ("A lighthouse", "invalid-key", FailureKind.INVALID_KEY),
    ],
)
async def test_image_failure_is_classified(gateway, model_id, prompt, key, expected_kind):
    error = await catch_failure(gateway.generate_image(model_id, prompt, key))

    assert error.kind is expected_kind


async def test_failed_image_request_is_not_retried(gateway, providers, model_id):
    await catch_failure(gateway.generate_image(model_id, "/rate-limit", None))

    assert len(providers.requests) == 1


async def test_response_without_an_image_fails(gateway, providers, model_id):
    providers.enqueue_json(200, {})

    error = await catch_failure(gateway.generate_image(model_id, "A lighthouse", None))

    assert error.kind is FailureKind.PROVIDER_ERROR
