import socket

import pytest


@pytest.fixture(scope="module")
def closed_port():
    """A port that this test holds, and on which nothing listens."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
