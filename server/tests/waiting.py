import time


def wait_until(condition, timeout_seconds=20):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return result
