"""Parses uploads in child processes.

A thread would hold the GIL while replies stream, could not be stopped at the timeout, and would add
a decoded photo's memory to the API process.
"""

from pathlib import Path

import anyio
from anyio import to_process

from branchlight.attachments.limits import PARSE_TIMEOUT_SECONDS
from branchlight.attachments.parsing.parsed_file import FileRefusedError, ParsedFile
from branchlight.errors import ErrorCode, InvalidRequestError

_PROCESS_LIMITER = anyio.CapacityLimiter(2)


async def parse_in_child_process(path: Path, *, file_name: str) -> ParsedFile:
    try:
        # The time spent waiting for a process does not count towards the timeout.
        async with _PROCESS_LIMITER:
            with anyio.fail_after(PARSE_TIMEOUT_SECONDS):
                return await to_process.run_sync(_run_parser, path, file_name, cancellable=True)
    except FileRefusedError as error:
        raise InvalidRequestError(*error.args) from None
    except TimeoutError:
        message = f"Parsing the file exceeded {PARSE_TIMEOUT_SECONDS} seconds."
        raise InvalidRequestError(ErrorCode.ATTACHMENT_OVER_LIMIT, message) from None
    except anyio.BrokenWorkerProcess:
        message = "The parser process exited while reading the file."
        raise InvalidRequestError(ErrorCode.ATTACHMENT_UNREADABLE, message) from None


def _run_parser(path: Path, file_name: str) -> ParsedFile:
    # Imported here, so that only the child process loads the parsing libraries.
    from branchlight.attachments.parsing.formats import parse_file

    return parse_file(path.read_bytes(), file_name=file_name)
