"""gunicorn settings. The address and WEB_CONCURRENCY come from the command and environment."""

wsgi_app = "waijai.wsgi:app"
# gevent must patch the standard library before psycopg is imported, so the app is not preloaded.
worker_class = "gevent"
worker_connections = 10_000
# Longer than the keepalive_timeout of nginx's upstream, so that nginx closes idle connections.
keepalive = 75
# Requests get this long to finish on SIGTERM. Open sockets are then closed and reconnect.
graceful_timeout = 10
