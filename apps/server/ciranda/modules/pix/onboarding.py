from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix.keys import add_key
from ciranda.modules.pix.salary import open_salary_account
from ciranda.modules.users.models import User


def open_pix_services(user: User) -> None:
    """Give a newly approved user a random key and a salary account. The partner is called after the commit."""
    add_key(user, PixKeyType.EVP)
    open_salary_account(user.id)
