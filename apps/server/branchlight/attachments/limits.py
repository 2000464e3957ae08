"""The stated limits on attachments."""

from datetime import timedelta

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 120

# Counts decoded pixels. A JPEG is decoded at a reduced scale, so it can have up to 178 megapixels.
MAX_PIXEL_COUNT = 65_000_000
# The longest edge that every provider accepts, for any number of images in a request.
MAX_IMAGE_EDGE = 2_000
MAX_PDF_PAGE_COUNT = 2_000
# The growth of a Word file when it is decompressed, and the text of a PDF.
MAX_EXPANDED_BYTES = 20 * 1024 * 1024
PARSE_TIMEOUT_SECONDS = 60

# How long an upload can stay in a draft.
UNSENT_UPLOAD_LIFETIME = timedelta(days=7)
