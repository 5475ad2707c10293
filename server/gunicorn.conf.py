"""gunicorn reads this file from the working directory. PORT and WEB_CONCURRENCY are its own variables."""

wsgi_app = "countersign.wsgi:app"
# The application is not preloaded: gevent must patch the standard library before the application imports it.
worker_class = "gevent"
# Nothing uses the control socket, and every instance of one system user would create it at the same path.
control_socket_disable = True
# Longer than the idle timeout of clients and proxies, so that a connection is not closed just as a request reuses it.
keepalive = 75
