"""Inspection and conversion of media files. Nothing here uses the database or the storage."""
