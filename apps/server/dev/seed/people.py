"""The seeded users. dev/README.md lists their logins."""

from dataclasses import dataclass

from ciranda.ledger.models import Account
from ciranda.modules.accounts import service as accounts
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone
from dev.users import complete_cpf


@dataclass(frozen=True)
class Person:
    name: str
    phone: str
    cpf: str
    city: str
    state: str
    opening_balance_cents: int = 0

    def get_user(self) -> User:
        user = find_user_by_phone(self.phone)
        if user is None:
            raise LookupError(f"name={self.name} is not registered at this point of the timeline")
        return user

    def get_main_account(self) -> Account:
        return accounts.get_main_account(self.get_user().id)


MARINA = Person("Marina Alves", "+5511987654321", complete_cpf("111444777"), "São Paulo", "SP", 520_000)
JOAO = Person("João Pereira", "+5511987650002", complete_cpf("283716450"), "São Paulo", "SP", 600_000)
CARLA = Person("Carla Souza", "+5521987650003", complete_cpf("394827561"), "Rio de Janeiro", "RJ", 560_000)
ANA = Person("Ana Lima", "+5531987650004", complete_cpf("405938672"), "Belo Horizonte", "MG", 540_000)
ROSA = Person("Rosa Oliveira", "+5571987650005", complete_cpf("516049783"), "Salvador", "BA", 310_000)
DIEGO = Person("Diego Ramos", "+5519987650006", complete_cpf("627150894"), "Campinas", "SP", 380_000)
LUANA = Person("Luana Cavalcanti", "+5581987650007", complete_cpf("738261905"), "Recife", "PE", 330_000)
PEDRO = Person("Pedro Martins", "+5551987650008", complete_cpf("849372016"), "Porto Alegre", "RS", 590_000)
APPROVED_PEOPLE = (MARINA, JOAO, CARLA, ANA, ROSA, DIEGO, LUANA, PEDRO)

PENDING_PERSON = Person("Paulo Nogueira", "+5511987650011", complete_cpf("950483127"), "Santos", "SP")
REJECTED_PERSON = Person("Renata Dias", "+5511987650012", complete_cpf("161594238"), "Osasco", "SP")
BLOCKED_PERSON = Person("Bruno Teixeira", "+5511987650013", complete_cpf("272605349"), "Guarulhos", "SP", 42_000)
PEOPLE = (*APPROVED_PEOPLE, PENDING_PERSON, REJECTED_PERSON, BLOCKED_PERSON)
