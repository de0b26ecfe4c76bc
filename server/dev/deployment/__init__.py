"""The production entry points on loopback, with a local server for each outside service."""
