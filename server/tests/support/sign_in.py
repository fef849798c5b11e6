EMAIL = "sitter@example.com"
WRONG_CODE = "000000"


class SignInClient:
    """Calls the sign-in routes as a reverse proxy does, on behalf of any IP address."""

    def __init__(self, client, issued_codes):
        self._client = client
        self._issued_codes = issued_codes

    def request_code(self, email=EMAIL, ip="192.0.2.1", **fields):
        return self._post_json("/auth/code", {"email": email, **fields}, ip)

    def obtain_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return self._issued_codes[-1]

    def enter_code(self, code, email=EMAIL, ip="192.0.2.1"):
        return self._post_json("/auth/verify", {"email": email, "code": code}, ip)

    def enter_wrong_codes(self, count, ip="192.0.2.1"):
        return [self.enter_code(WRONG_CODE, ip=ip) for _ in range(count)]

    def create_session(self, email=EMAIL):
        return self.enter_code(self.obtain_code(email), email).raise_for_status().json()

    def _post_json(self, path, body, ip):
        return self._client.post(path, json=body, headers={"X-Forwarded-For": ip})
