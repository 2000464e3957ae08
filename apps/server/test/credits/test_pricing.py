import pytest
from hypothesis import given
from hypothesis.strategies import integers

from branchlight.credits.pricing import (
    MIN_OUTPUT_TOKENS,
    calculate_charge,
    calculate_minimum_charge,
    calculate_output_limit,
)
from test.support.catalog import CATALOG

TEXT_MODEL = CATALOG.models[0].model_copy(update={"credit_per_1k_in": 3, "credit_per_1k_out": 15})
IMAGE_MODEL = next(model for model in CATALOG.models if model.credit_per_image)


@pytest.mark.parametrize(
    ("tokens_in", "tokens_out", "expected_charge"), [(0, 0, 0), (1, 0, 1), (1_000, 1_001, 19)]
)
def test_charge_is_rounded_up(tokens_in, tokens_out, expected_charge):
    charge = calculate_charge(model=TEXT_MODEL, tokens_in=tokens_in, tokens_out=tokens_out)

    assert charge == expected_charge


def test_charge_has_no_floating_point_error():
    assert calculate_charge(model=TEXT_MODEL, tokens_in=200, tokens_out=1_360) == 21


def test_minimum_charge_is_the_input_cost_plus_one():
    assert calculate_minimum_charge(model=TEXT_MODEL, tokens_in=2_000) == 7


def test_minimum_charge_of_an_image_is_its_price():
    assert calculate_minimum_charge(model=IMAGE_MODEL, tokens_in=50) == IMAGE_MODEL.credit_per_image


@given(tokens_in=integers(0, 100_000), extra_credits=integers(0, 400))
def test_output_limit_is_the_most_that_the_budget_buys(tokens_in, extra_credits):
    budget = calculate_minimum_charge(model=TEXT_MODEL, tokens_in=tokens_in) + extra_credits

    limit = calculate_output_limit(model=TEXT_MODEL, tokens_in=tokens_in, credit_budget=budget)

    assert calculate_charge(model=TEXT_MODEL, tokens_in=tokens_in, tokens_out=limit) == budget
    assert calculate_charge(model=TEXT_MODEL, tokens_in=tokens_in, tokens_out=limit + 1) > budget


@pytest.mark.parametrize(
    ("output_price", "credit_budget", "expected_limit"),
    [
        (15, 10**9, TEXT_MODEL.max_output_tokens),
        (0, 1, TEXT_MODEL.max_output_tokens),
        (400, 1, MIN_OUTPUT_TOKENS),
    ],
)
def test_output_limit_stays_in_the_range_that_providers_accept(
    output_price, credit_budget, expected_limit
):
    model = TEXT_MODEL.model_copy(update={"credit_per_1k_out": output_price})

    limit = calculate_output_limit(model=model, tokens_in=0, credit_budget=credit_budget)

    assert limit == expected_limit
