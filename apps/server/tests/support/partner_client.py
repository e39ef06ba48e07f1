"""An HTTP client for the tests of partner adapters."""

import httpx


def create_recording_client(*responses, base_url="https://partner.example", auth=None):
    """Return a client that receives `responses` in order, and the list that collects its requests."""
    remaining_responses = list(responses)
    requests = []

    def handle_request(request):
        # A copy, because an authentication flow changes the request's headers before it retries.
        requests.append(httpx.Request(request.method, request.url, headers=request.headers, content=request.read()))
        return remaining_responses.pop(0)

    return httpx.Client(base_url=base_url, transport=httpx.MockTransport(handle_request), auth=auth), requests
