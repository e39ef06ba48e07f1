"""Drawn stand-ins for a document photo and a selfie."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont

from ciranda.formats.tax_id import format_tax_id
from ciranda.formats.text import remove_accents
from ciranda.modules.registration.reviews import IdentityPhotos

SKIN_COLORS = ["#f0c8a0", "#d9a274", "#b9805a", "#8d5a3b", "#6b4128"]
SHIRT_COLORS = ["#0a6c74", "#c2622f", "#4a5aa8", "#7a3f74", "#3f7a4c"]


def draw_identity_photos(name: str, cpf: str) -> IdentityPhotos:
    """The same `cpf` gives the same face."""
    portrait = draw_portrait(Random(cpf))
    return IdentityPhotos(encode_image(draw_document(portrait, name, cpf)), encode_image(portrait))


def draw_portrait(random: Random) -> Image.Image:
    image = Image.new("RGB", (360, 480), "#c9d6d9")
    drawing = ImageDraw.Draw(image)
    drawing.ellipse((30, 330, 330, 640), random.choice(SHIRT_COLORS))
    drawing.ellipse((82, 70, 278, 270), "#2b211c")
    drawing.ellipse((98, 110, 262, 330), random.choice(SKIN_COLORS))
    drawing.ellipse((142, 200, 156, 214), "#2b211c")
    drawing.ellipse((204, 200, 218, 214), "#2b211c")
    drawing.arc((148, 238, 212, 284), 20, 160, "#2b211c", 4)
    return image


def draw_document(portrait: Image.Image, name: str, cpf: str) -> Image.Image:
    image = Image.new("RGB", (640, 400), "#f4f1df")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((0, 0, 640, 72), "#5c8a6a")
    drawing.text((32, 22), "DOCUMENTO DE TESTE", "white", ImageFont.load_default(26))
    image.paste(portrait.resize((195, 260)), (32, 104))
    # Pillow's default font has no accented letters.
    lines = f"NOME\n{remove_accents(name).upper()}\n\nCPF\n{format_tax_id(cpf)}"
    drawing.multiline_text((256, 120), lines, "#10222a", ImageFont.load_default(24), spacing=12)
    return image


def encode_image(image: Image.Image) -> BytesIO:
    output = BytesIO()
    image.save(output, "JPEG")
    output.seek(0)
    return output
