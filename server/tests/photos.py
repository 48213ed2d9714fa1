from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "green")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, user, content=None):
    photo = (BytesIO(encode_image() if content is None else content), "photo.jpg")
    return client.put("/me/photo", data={"photo": photo}, user=user)
