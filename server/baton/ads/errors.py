class AdSpendFileError(ValueError):
    """An export that cannot be imported. The message names the row, the cause and the fix."""

    def __init__(self, cause: str, row_number: int | None = None) -> None:
        super().__init__(cause if row_number is None else f"Row {row_number}: {cause}")
        self.row_number = row_number
