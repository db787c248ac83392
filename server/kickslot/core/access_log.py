import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter Uvicorn's access log: a query string can hold coordinates or an OAuth code."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
