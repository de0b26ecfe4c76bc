"""The page at /dev/client, where a developer writes to a business as its client."""
