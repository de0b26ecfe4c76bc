"""Connection options that bound the wait for a Redis that does not respond."""

# Short, because a request publishes its tasks and socket events before it responds.
REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
