from datetime import date
from typing import Annotated

from pydantic import Field, InstanceOf, StringConstraints, WithJsonSchema
from werkzeug.datastructures import FileStorage

from ciranda.api.schemas import PinRequest
from ciranda.modules.auth.schemas import DeviceName, VerificationToken
from ciranda.modules.registration.personal_data import parse_personal_data
from ciranda.modules.registration.reviews import IdentityPhotos
from ciranda.modules.registration.service import Application
from ciranda.modules.users.schemas import AddressRequest

Upload = Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]
CpfText = Annotated[str, StringConstraints(max_length=30)]


class IdentityForm(PinRequest):
    """`pin` is the new PIN."""

    cpf: CpfText
    document_photo: Upload
    selfie: Upload

    def get_photos(self) -> IdentityPhotos:
        return IdentityPhotos(self.document_photo.stream, self.selfie.stream)


class ResubmissionForm(IdentityForm, AddressRequest):
    name: str = Field(max_length=100)
    birth_date: date

    def parse_application(self) -> Application:
        personal_data = parse_personal_data(self.name, self.cpf, self.birth_date, self.dump_address())
        return Application(personal_data, self.pin, self.get_photos())


class RegistrationForm(ResubmissionForm):
    verification_token: VerificationToken
    device_name: DeviceName
    # Set after "This is not my account". The old account keeps the number until an operator detaches it.
    is_recycled_number: bool = False


class RecoveryForm(IdentityForm):
    verification_token: VerificationToken
