"""Creates merchants for the seed, the simulator and the benchmarks."""

import secrets

from stdnum.br import cnpj as cnpj_validator

from ciranda.modules.merchants.models import Merchant, MerchantCategory
from ciranda.modules.merchants.service import MerchantProfile, create_merchant


def complete_cnpj(root_number: int) -> str:
    base_digits = f"{root_number:08}0001"
    return f"{base_digits}{cnpj_validator.calc_check_digits(base_digits)}"


def register_merchant(
    name: str,
    category: MerchantCategory = MerchantCategory.RESTAURANT,
    address: str = "Rua Harmonia, 120",
    city: str = "São Paulo",
    state: str = "SP",
    *,
    code: str | None = None,
) -> Merchant:
    """Create a merchant that is not yet accredited, with a random CNPJ that is also its Pix key."""
    cnpj = complete_cnpj(10**7 + secrets.randbelow(9 * 10**7))
    profile = MerchantProfile(
        name=name, cnpj=cnpj, category=category, address=address, city=city, state=state, pix_key=cnpj
    )
    return create_merchant(profile, code)
