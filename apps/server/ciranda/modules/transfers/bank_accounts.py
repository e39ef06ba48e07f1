"""Branch and account numbers, as people copy them from a card or a statement."""

import re

from ciranda.formats.tax_id import parse_tax_id
from ciranda.formats.text import normalize_text
from ciranda.modules.transfers.errors import InvalidBankAccountError
from ciranda.partners.pix.contract import BankAccount, BankAccountType

# Pix takes the branch without its check digit, and the account with it.
BRANCH_PATTERN = re.compile(r"(?P<branch>[0-9]{1,4})(?:-[0-9X])?")
ACCOUNT_PATTERN = re.compile(r"[0-9]{1,19}[0-9X]")


def parse_bank_account(ispb: str, branch: str, number: str, account_type: BankAccountType, tax_id: str) -> BankAccount:
    return BankAccount(
        ispb=ispb,
        branch=parse_branch(branch),
        number=parse_account_number(number),
        type=account_type,
        tax_id=parse_tax_id(tax_id).value,
    )


def parse_branch(text: str) -> str:
    match = BRANCH_PATTERN.fullmatch(re.sub(r"[ .]", "", normalize_text(text)).upper())
    if match is None:
        raise InvalidBankAccountError("branch")
    return match["branch"].zfill(4)


def parse_account_number(text: str) -> str:
    number = re.sub(r"[ .-]", "", normalize_text(text)).upper()
    if not ACCOUNT_PATTERN.fullmatch(number):
        raise InvalidBankAccountError("number")
    return number
