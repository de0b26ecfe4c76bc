import re

HONORIFIC = re.compile(r"(dr|dra|sr|sra|mr|mrs|ms|prof|profa)\.?", re.IGNORECASE)


def get_greeting_name(full_name: str) -> str:
    """Return the first name with its honorific, skipping the emoji of a profile name."""
    words = [word for word in full_name.split() if any(map(str.isalpha, word))]
    if not words:
        return full_name
    return " ".join(words[:2]) if HONORIFIC.fullmatch(words[0]) else words[0]
