"""The wire format of the WhatsApp Cloud API."""
