"""Draws the signatures and doorstep photos of the demo history."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

DOOR_COLORS = ["#6b4423", "#35524a", "#7a2e2e", "#3d4f6b"]


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def draw_signature(name: str) -> bytes:
    """Draws a row of slanted loops whose heights depend on `name`."""
    random = Random(name)
    heights = [260] + [random.choice([60, 80, 100, 210]) for _ in range(random.randint(5, 8))]
    loop_width = 860 / len(heights)
    points = []
    for index, height in enumerate(heights):
        for step in range(40):
            angle = step / 40 * math.tau
            rise = height * (1 - math.cos(angle)) / 2
            x = 110 + loop_width * (index + step / 40 + 0.35 * math.sin(angle)) + rise * 0.3
            points.append((x, 400 - rise - x * 0.04))
    image = Image.new("RGB", (1200, 520), "white")
    ImageDraw.Draw(image).line([*points, (1110, 325)], "#0f172a", width=7, joint="curve")
    return encode_image(image.reduce(2), "PNG")


def draw_door_photo(awb: str) -> bytes:
    image = Image.linear_gradient("L").resize((720, 960)).point(lambda value: 225 - value // 4)
    image = Image.blend(image.convert("RGB"), Image.new("RGB", image.size, "#d9c3a0"), 0.6)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 840, 720, 960), "#8c8378")
    draw.rectangle((170, 130, 550, 840), "#efe8dc")
    draw.rectangle((192, 152, 528, 840), Random(awb).choice(DOOR_COLORS))
    for top, bottom in [(200, 460), (540, 790)]:
        for left in (228, 376):
            draw.rectangle((left, top, left + 116, bottom), outline="#241a12", width=5)
    draw.ellipse((486, 486, 514, 514), "#d8b45a")
    draw.rounded_rectangle((580, 420, 616, 476), 6, "#f7f4ee")
    draw.polygon([(220, 856), (500, 856), (530, 925), (190, 925)], "#57442f")
    return encode_image(image.filter(ImageFilter.GaussianBlur(1.2)), "JPEG")
