import re
from datetime import timedelta
from uuid import uuid4

from tests.support.images import create_jpeg

STAY_DURATION = timedelta(days=7)
GRACE_PERIOD = timedelta(hours=72)


def build_photo(**overrides):
    return {"key": str(uuid4()), "width": 1600, "height": 1200} | overrides


def build_visit(**overrides):
    return {
        "id": str(uuid4()),
        "status": "finished",
        "startedAt": "2027-03-09T12:02:00Z",
        "utcOffsetMinutes": -300,
        "date": "2027-03-09",
        "dayLabel": "Tuesday, March 9",
        "startTimeLabel": "7:02 AM",
        "timeRangeLabel": "7:02 – 7:34 AM",
        "durationLabel": "32 min",
        "manualTimeLabel": None,
        "placeLabel": "Rue Fabre, Montréal",
        "attentionLabel": None,
        "tasks": [{"code": "fed", "label": "Fed"}],
        "medications": [],
        "note": "Miso finished every bite.",
        "photos": [],
    } | overrides


def find_photo_paths(html):
    return re.findall(r'href="([^"]+/full\.jpg)"', html)


class StayClient:
    """Calls the journal routes for one stay, as the sitter's phone does."""

    def __init__(self, api_client, headers, now, stay_id=None):
        self.id = stay_id or str(uuid4())
        self._api_client = api_client
        self._headers = headers
        self._scheduled_end_at = now + STAY_DURATION
        self._revision = 0

    def send_request(self, method, path, **options):
        headers = self._headers | options.pop("headers", {})
        return self._api_client.request(method, path, headers=headers, **options)

    def build_snapshot(self, **overrides):
        self._revision += 1
        return {
            "revision": self._revision,
            "lang": "en",
            "title": "Miso and Pixel",
            "scheduledEndAt": self._scheduled_end_at.isoformat(),
            "endedAt": None,
            "visits": [],
        } | overrides

    def upload_snapshot(self, **overrides):
        snapshot = self.build_snapshot(**overrides)
        return self.send_request("PUT", f"/stays/{self.id}/snapshot", json=snapshot)

    def upload_photo(self, key, content=None):
        file = ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")
        return self.send_request("PUT", f"/photos/{key}", files={"file": file})

    def upload_logo(self):
        return self.send_request("PUT", "/account/logo", files={"file": create_jpeg()})

    def create_link(self):
        return self.send_request("POST", f"/stays/{self.id}/link")

    def shorten_link(self, ended_at):
        body = {"endedAt": ended_at.isoformat()}
        return self.send_request("PATCH", f"/stays/{self.id}/link", json=body)

    def revoke_link(self):
        return self.send_request("DELETE", f"/stays/{self.id}/link")

    def list_links(self):
        return self.send_request("GET", "/account/links").raise_for_status().json()

    def share_journal(self, **snapshot_overrides):
        """Upload the snapshot and its photos, and return the URL of the page."""
        receipt = self.upload_snapshot(**snapshot_overrides).raise_for_status().json()
        for key in receipt["missingPhotoKeys"]:
            self.upload_photo(key).raise_for_status()
        return self.create_link().raise_for_status().json()["url"]
