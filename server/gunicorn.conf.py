"""gunicorn reads this file from the working directory. PORT and WEB_CONCURRENCY are its own variables."""

MAX_DRAINED_BODY_BYTES = 16 * 1024 * 1024

wsgi_app = "countersign.wsgi:app"
# The application is not preloaded: gevent must patch the standard library before the application imports it.
worker_class = "gevent"
# Nothing uses the control socket, and every instance of one system user would create it at the same path.
control_socket_disable = True
# Longer than the idle timeout of clients and proxies, so that a connection is not closed just as a request reuses it.
keepalive = 75
# After SIGTERM, requests in flight have this many seconds.
graceful_timeout = 30
# The application logs each request. If --access-logfile is passed too, it omits the query string and the referrer.
access_log_format = '%(h)s %(t)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms %({x-request-id}o)s'


def pre_request(_worker, request):
    """To reuse a connection, gunicorn reads the rest of a refused body without yielding, which stalls the worker."""
    headers = dict(request.headers)
    if "TRANSFER-ENCODING" in headers or int(headers.get("CONTENT-LENGTH", 0)) > MAX_DRAINED_BODY_BYTES:
        request.force_close()


def post_worker_init(worker):
    """Close the WebSockets when a shutdown begins. They never end, so each would last until graceful_timeout."""
    # Imported in the worker, after gevent has patched the standard library.
    import gevent

    def close_sockets_at_shutdown():
        while worker.alive:
            gevent.sleep(0.5)
        worker.wsgi.extensions["socketio"].server.eio.disconnect()

    gevent.spawn(close_sockets_at_shutdown)
