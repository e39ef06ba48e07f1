"""How users and the partner's parties are named in Pix."""

from ciranda.context import get_partners
from ciranda.modules.users.models import User
from ciranda.partners.pix.contract import Holder, Institution, Party

OWN_INSTITUTION_NAME = "Ciranda"


def build_holder(user: User) -> Holder:
    return Holder(name=user.name, tax_id=user.cpf)


def build_party(user: User) -> Party:
    institution = Institution(ispb=get_partners().pix.ispb, name=OWN_INSTITUTION_NAME)
    return Party(name=user.name, tax_id=user.cpf, institution=institution)
