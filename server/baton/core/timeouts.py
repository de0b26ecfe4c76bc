"""Connection options that bound the wait for a Redis or PostgreSQL server that does not respond."""

# Longer than a latency spike, because one timeout opens the circuit breaker of `TaskPublisher`.
BROKER_TIMEOUT_SECONDS = 4

# Short, because a request attempts to publish each of its socket events twice before it responds.
REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}

# libpq has no read timeout. The TCP options close a connection whose host is silent for 15 s.
POSTGRESQL_TIMEOUT_OPTIONS = {
    "connect_timeout": 5,
    "keepalives_idle": 5,
    "keepalives_interval": 5,
    "keepalives_count": 2,
    "tcp_user_timeout": 15_000,
}
