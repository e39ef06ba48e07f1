"""Divides installments among shares without creating or losing a centavo."""

from collections.abc import Sequence


def apportion_cents(total_cents: int, weights: Sequence[int]) -> list[int]:
    """Divide `total_cents` in proportion to `weights` by largest remainder. A tie goes to the lower index."""
    weight_sum = sum(weights)
    quotas = [divmod(total_cents * weight, weight_sum) for weight in weights]
    parts = [quotient for quotient, _remainder in quotas]
    indexes_by_remainder = sorted(range(len(weights)), key=lambda index: -quotas[index][1])
    for index in indexes_by_remainder[: total_cents - sum(parts)]:
        parts[index] += 1
    return parts


def split_installments(
    installment_cents: Sequence[int], share_cents: Sequence[int], returned_cents: Sequence[int]
) -> list[list[int]]:
    """Return, for each unpaid installment, the part of each share.

    A share's entitlement is its proportion of everything paid and still to be paid. Each installment is divided by
    what the shares are still owed, so the last one leaves every share with exactly its entitlement.
    """
    entitlements = apportion_cents(sum(returned_cents) + sum(installment_cents), share_cents)
    owed_cents = [entitlement - returned for entitlement, returned in zip(entitlements, returned_cents, strict=True)]
    splits = []
    for amount_cents in installment_cents:
        parts = apportion_cents(amount_cents, owed_cents)
        owed_cents = [owed - part for owed, part in zip(owed_cents, parts, strict=True)]
        splits.append(parts)
    return splits
