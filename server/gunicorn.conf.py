"""Settings that `gunicorn` loads from its working directory. Command-line options override them.

The master process runs this file before gevent patches the standard library, so it must import
nothing that uses sockets.
"""

import os

from cueline.core.log_format import LOGGING_CONFIG
from cueline.settings import load_settings_or_exit

# Checked here too, because gunicorn would restart an exiting worker without end.
load_settings_or_exit()

wsgi_app = "cueline.wsgi:app"
bind = "127.0.0.1:5050"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each socket holds a connection; at the default of 1,000 further requests would block.
worker_connections = 10_000
# A preloaded psycopg misses gevent's patches, and then runs one query at a time.
preload_app = False
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# Sockets never finish by themselves, so every shutdown with sockets takes this long.
graceful_timeout = 5
# The time for which a worker may compute without yielding, as a long replay of ratings does.
timeout = 120
control_socket_disable = True
logconfig_dict = LOGGING_CONFIG
