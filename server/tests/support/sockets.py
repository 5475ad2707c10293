"""Socket.IO clients of the application under test."""

from contextvars import Context


def connect_socket(client):
    """Open a socket with the access token of the ApiClient."""
    return connect_with_auth(client.app, {"token": client.headers["Authorization"].removeprefix("Bearer ")})


def connect_with_auth(app, auth):
    return Context().run(app.extensions["socketio"].test_client, app, auth=auth)


def receive_events(socket, event_name):
    """Return the data of each event_name since the previous call. Other events are discarded."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]
