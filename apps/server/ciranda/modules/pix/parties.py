"""How users and the partner's parties are named in Pix."""

from ciranda.context import get_partners
from ciranda.institution import INSTITUTION_NAME
from ciranda.modules.users.models import User
from ciranda.partners.pix.contract import Holder, Institution, Party


def build_holder(user: User) -> Holder:
    return Holder(name=user.name, tax_id=user.cpf)


def build_party(user: User) -> Party:
    institution = Institution(ispb=get_partners().pix.ispb, name=INSTITUTION_NAME)
    return Party(name=user.name, tax_id=user.cpf, institution=institution)
