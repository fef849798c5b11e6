import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

JSON_HEADERS = {"Content-Type": "application/json"}


def build_ascii_json_options(body, headers=None):
    """Escape a lone surrogate as JSON.stringify does; httpx's `json` option cannot encode one."""
    return {"content": json.dumps(body), "headers": JSON_HEADERS | (headers or {})}


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(function, arguments):
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
