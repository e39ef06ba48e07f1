from uuid import UUID

from ciranda.errors import CodedError, ConflictError, TooLargeError


class InvalidImageError(CodedError):
    code = "invalid_image"

    def __init__(self, field: str) -> None:
        super().__init__(f"field={field} is not a complete JPEG, PNG, WebP or HEIF image", field=field)


class ImageTooLargeError(TooLargeError):
    code = "image_too_large"

    def __init__(self, field: str, cause: str) -> None:
        super().__init__(f"field={field}: {cause}", field=field)


class InvalidNameError(CodedError):
    code = "invalid_name"

    def __init__(self) -> None:
        super().__init__("name is not two or more words made of letters", field="name")


class InvalidCpfError(CodedError):
    code = "invalid_cpf"

    def __init__(self, cause: str) -> None:
        super().__init__(f"cpf was refused with cause={cause}", field="cpf")


class UnderageError(CodedError):
    code = "underage"

    def __init__(self, minimum_age_years: int) -> None:
        super().__init__(f"birth_date gives an age below minimum_age_years={minimum_age_years}", field="birthDate")


class InvalidBirthDateError(CodedError):
    code = "invalid_birth_date"

    def __init__(self, maximum_age_years: int) -> None:
        super().__init__(f"birth_date gives an age outside 0..{maximum_age_years} years", field="birthDate")


class PhoneRegisteredError(ConflictError):
    code = "phone_registered"

    def __init__(self, holder_id: UUID) -> None:
        super().__init__(f"phone is attached to user_id={holder_id} and is_recycled_number is false")


class RegistrationNotRejectedError(ConflictError):
    code = "registration_not_rejected"

    def __init__(self, user_id: UUID, status: str) -> None:
        super().__init__(f"user_id={user_id} has status={status}, and only a rejected user can resubmit")


class AlreadyDecidedError(ConflictError):
    code = "already_decided"

    def __init__(self, review_id: UUID, status: str) -> None:
        super().__init__(f"review_id={review_id} already has status={status}")


class CpfInUseError(ConflictError):
    code = "cpf_in_use"

    def __init__(self, holder_id: UUID) -> None:
        super().__init__(f"cpf belongs to user_id={holder_id}")


class PhoneInUseError(ConflictError):
    code = "phone_in_use"

    def __init__(self, holder_id: UUID) -> None:
        super().__init__(f"phone is attached to user_id={holder_id} and detach_phone is false")


class NoAccountToRecoverError(ConflictError):
    code = "no_account_to_recover"

    def __init__(self, recovery_id: UUID) -> None:
        super().__init__(f"recovery_id={recovery_id} matches no open account")
