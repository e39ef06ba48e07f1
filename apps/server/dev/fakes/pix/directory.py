"""The invented banks and customers of the fake Pix network."""

from random import Random

from stdnum.br import cpf

from ciranda.partners.pix.contract import Institution, Party

PARTNER_INSTITUTION = Institution(ispb="90000001", name="Banco Ipê", code="901")
INSTITUTIONS = [
    Institution(ispb="90000002", name="Banco Aroeira", code="902"),
    Institution(ispb="90000003", name="Banco Buriti", code="903"),
    Institution(ispb="90000004", name="Caixa do Cerrado", code="904"),
    Institution(ispb="90000005", name="Cooperativa Jatobá", code="905"),
    PARTNER_INSTITUTION,
    Institution(ispb="90000006", name="Maré Pagamentos"),
    Institution(ispb="90000007", name="Sabiá Digital", code="907"),
    Institution(ispb="90000008", name="Banco São Francisco", code="908"),
]
FIRST_NAMES = ["Beatriz", "Caio", "Débora", "Edson", "Fernanda", "Gustavo", "Helena", "Igor", "Joana", "Otávio"]
LAST_NAMES = ["Barbosa", "Cardoso", "Farias", "Gonçalves", "Moreira", "Nogueira", "Ribeiro", "Teixeira"]


def generate_party(seed: str, *, name: str | None = None) -> Party:
    """Return the same customer for the same `seed`."""
    random = Random(seed)
    base_digits = str(random.randrange(100_000_001, 999_999_999))
    return Party(
        name=name or f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}",
        tax_id=next(filter(cpf.is_valid, (f"{base_digits}{check_digits:02}" for check_digits in range(100)))),
        institution=random.choice([institution for institution in INSTITUTIONS if institution != PARTNER_INSTITUTION]),
    )
