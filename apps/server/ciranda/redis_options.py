"""Connection options that every Redis client shares."""

# Without these, a stalled Redis blocks a request for over 45 seconds.
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}
