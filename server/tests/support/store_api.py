import httpx
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

OUTAGE_RESPONSES = [
    httpx.Response(401),
    httpx.Response(403),
    httpx.Response(429),
    httpx.Response(500),
    httpx.Response(503),
    httpx.Response(200, text="<html>Maintenance</html>"),
    httpx.ReadTimeout("timeout"),
    httpx.ConnectError("refused"),
]


class MockStoreApi:
    """Responds from `responses_by_url`, whose values may be exceptions, and otherwise with 404."""

    def __init__(self):
        self.responses_by_url = {}
        self.requests = []
        self.client = httpx.Client(transport=httpx.MockTransport(self._handle_request))

    def count_requests(self, url):
        return sum(request.url == url for request in self.requests)

    def _handle_request(self, request):
        self.requests.append(request)
        response = self.responses_by_url.get(str(request.url), httpx.Response(404))
        if isinstance(response, Exception):
            raise response
        return response


def serialize_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
