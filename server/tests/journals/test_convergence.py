"""The server's half of the sync protocol, against a model phone on an unreliable network."""

import re
from functools import partial

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.journals import build_photo, build_visit, find_photo_paths

ACTION_NAMES = [
    "add_visit",
    "delete_visit",
    "sync_journal",
    "lose_snapshot_response",
    "delay_requests",
    "deliver_oldest_request",
    "deliver_newest_request",
    "revoke_journal",
    "run_periodic_tasks",
]


class SyncSimulation:
    def __init__(self, stay, run_periodic_tasks):
        self.stay = stay
        self.run_periodic_tasks = run_periodic_tasks
        self.revision = 0
        self.visits = []
        self.delayed_requests = []
        self.shared_urls = set()
        self.revoked_urls = set()

    def add_visit(self):
        self.revision += 1
        visit = build_visit(note=f"Note {self.revision}", photos=[build_photo()])
        self.visits = [*self.visits[-2:], visit]

    def delete_visit(self):
        self.revision += 1
        self.visits = self.visits[1:]

    def sync_journal(self):
        url = self.stay.share_journal(revision=self.revision, visits=self.visits)
        self.shared_urls.add(url)
        return url

    def lose_snapshot_response(self):
        self.stay.upload_snapshot(revision=self.revision, visits=self.visits)

    def delay_requests(self):
        self.delayed_requests += [
            partial(self.stay.upload_snapshot, revision=self.revision, visits=self.visits),
            *(partial(self.stay.upload_photo, visit["photos"][0]["key"]) for visit in self.visits),
        ]

    def deliver_oldest_request(self):
        if self.delayed_requests:
            assert self.delayed_requests.pop(0)().status_code in (200, 204, 409)

    def deliver_newest_request(self):
        if self.delayed_requests:
            assert self.delayed_requests.pop()().status_code in (200, 204, 409)

    def revoke_journal(self):
        self.stay.revoke_link().raise_for_status()
        self.revoked_urls |= self.shared_urls


# Each example uses a stay of its own, so the fixtures need no reset between examples.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(action_names=st.lists(st.sampled_from(ACTION_NAMES), min_size=8, max_size=20))
def test_server_converges_on_the_state_of_the_phone(
    api_client, create_stay, sitter, run_periodic_tasks, action_names
):
    simulation = SyncSimulation(create_stay(sitter), run_periodic_tasks)
    for action_name in action_names:
        getattr(simulation, action_name)()

    url = simulation.sync_journal()
    while simulation.delayed_requests:
        simulation.deliver_oldest_request()
    run_periodic_tasks()

    html = api_client.get(url).raise_for_status().text
    photo_statuses = [api_client.get(path).status_code for path in find_photo_paths(html)]
    assert set(re.findall(r"Note \d+", html)) == {visit["note"] for visit in simulation.visits}
    assert photo_statuses == [200] * len(simulation.visits)
    assert all(api_client.get(url).status_code == 410 for url in simulation.revoked_urls)
