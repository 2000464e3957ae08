"""Draws the picture that fake image models return."""

import math
import random
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

CANVAS_SIZE = 1536
SUPERSAMPLING_FACTOR = 2
RIDGE_COUNT = 5


def draw_sample_image(prompt: str) -> bytes:
    """Return a PNG landscape, labelled as a sample, whose shapes and hue depend on `prompt`."""
    generator = random.Random(prompt)
    hue = generator.randrange(170, 290)
    gradient = Image.linear_gradient("L").resize((CANVAS_SIZE, CANVAS_SIZE))
    image = ImageOps.colorize(gradient, f"hsl({hue},55%,28%)", "hsl(28,95%,74%)", whitepoint=150)
    draw = ImageDraw.Draw(image)
    sun_center = (CANVAS_SIZE * generator.uniform(0.3, 0.7), CANVAS_SIZE * 0.44)
    draw.circle(sun_center, CANVAS_SIZE * 0.11, fill="hsl(45,100%,90%)")
    for index in range(RIDGE_COUNT):
        outline = _generate_ridge(generator, baseline=CANVAS_SIZE * (0.54 + 0.085 * index))
        draw.polygon(outline, fill=f"hsl({hue},{22 + 6 * index}%,{54 - 10 * index}%)")
    draw.text((64, CANVAS_SIZE - 112), "Sample image", fill="white", font_size=52)
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "PNG")
    return output.getvalue()


def _generate_ridge(generator: random.Random, *, baseline: float) -> list[tuple[float, float]]:
    phase = generator.uniform(0, math.tau)
    crest = [
        (x, baseline + 56 * math.sin(x / 210 + phase) + 20 * math.sin(x / 83 + 2 * phase))
        for x in range(0, CANVAS_SIZE + 1, 8)
    ]
    return [*crest, (CANVAS_SIZE, CANVAS_SIZE), (0, CANVAS_SIZE)]
