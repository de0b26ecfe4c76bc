"""A fake of Meta's Graph API, served over HTTP so that the real client runs against it."""
