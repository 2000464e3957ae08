"""The limits of an import. The app's texts and docs/export-format.md state the same values."""

MEBIBYTE = 1024 * 1024

# A file that exceeds one of these is refused.
MAX_UPLOAD_BYTES = 500 * MEBIBYTE
MAX_EXPANDED_BYTES = 1024 * MEBIBYTE
MAX_ARCHIVE_DIRECTORY_BYTES = 16 * MEBIBYTE
MAX_JSON_TOKEN_LENGTH = 16_000_000
MAX_NESTING_DEPTH = 64

# A conversation that exceeds one of these is skipped. They bound the worker's memory.
MAX_RECORD_TEXT_LENGTH = 16_000_000
MAX_RECORD_EVENT_COUNT = 1_000_000
MAX_MESSAGE_COUNT = 20_000
MAX_MESSAGE_LENGTH = 1_000_000
MAX_BRANCH_COUNT = 2_000
