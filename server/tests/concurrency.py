from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from cueline.core.database import db


def send_concurrently(client, requests):
    """POST all `requests` at once, each on its own thread and database connection.

    A request is a dictionary of `path`, `user` and optionally `json`.
    """
    headers = [client.create_headers(request["user"]) for request in requests]
    barrier = Barrier(len(requests))

    def send_request(request, request_headers):
        with client.application.app_context():
            barrier.wait()
            thread_client = client.application.test_client()
            return thread_client.post(
                request["path"], json=request.get("json"), headers=request_headers
            )

    with ThreadPoolExecutor(len(requests)) as executor:
        responses = list(executor.map(send_request, requests, headers))
    db.session.expire_all()
    return responses
