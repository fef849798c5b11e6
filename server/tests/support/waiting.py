import time

WAIT_TIMEOUT_SECONDS = 90


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.05)
