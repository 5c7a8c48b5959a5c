import httpx

# What httpx raises when a connection fails. On uvloop, anyio raises `AttributeError` for one that the peer
# resets at once, and httpx does not translate it.
CONNECTION_ERRORS = (httpx.HTTPError, OSError, AttributeError)
