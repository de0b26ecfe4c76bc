"""WhatsApp message templates, the only messages allowed once the reply window has closed."""
