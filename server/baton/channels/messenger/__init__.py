"""The wire format of the Messenger Platform, which Messenger and Instagram share."""
