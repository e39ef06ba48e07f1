from ciranda.api.schemas import ResponseModel


class AccessTokenResponse(ResponseModel):
    access_token: str
