import math
from io import BytesIO

from tinytag import TinyTag

from branchlight.attachments.parsing.parsed_file import FileRefusedError, ParsedFile
from branchlight.errors import ErrorCode

AUDIO_MIMES = {"audio/aiff", "audio/flac", "audio/mp4", "audio/mpeg", "audio/ogg", "audio/wav"}

# No file within the size limit is longer, so a greater duration comes from a damaged header.
_MAX_DURATION_SECONDS = 24 * 60 * 60


def parse_audio(data: bytes, *, mime: str) -> ParsedFile:
    duration = TinyTag.get(file_obj=BytesIO(data), tags=False).duration
    if not duration or duration > _MAX_DURATION_SECONDS:
        message = f"The audio has an invalid duration of {duration} seconds."
        raise FileRefusedError(ErrorCode.ATTACHMENT_UNREADABLE, message)
    return ParsedFile(mime=mime, duration_seconds=math.ceil(duration))
