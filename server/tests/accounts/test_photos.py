from io import BytesIO

import pytest
from PIL import ExifTags, Image

from cueline.accounts.photo_processing import MAX_PHOTO_BYTES
from tests.photos import encode_image, upload_photo

ROTATE_90_CLOCKWISE = 6


def encode_phone_photo():
    """A photo stored sideways, with GPS data: upright, its top is red and its bottom blue."""
    image = Image.new("RGB", (1600, 1200), "blue")
    image.paste("red", (0, 0, 800, 1200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 48.0, 0.0)}
    return encode_image(image, exif=exif, comment="Taken at home", xmp=b"<gps>53.8</gps>")


def fetch_stored_photo(client, user, content):
    photo_url = upload_photo(client, user, content).json["photoUrl"]
    return Image.open(BytesIO(client.get(photo_url).data))


def test_rotated_phone_photo_comes_back_upright(client, user):
    photo = fetch_stored_photo(client, user, encode_phone_photo())

    assert photo.getpixel((500, 10)) == pytest.approx((255, 0, 0), abs=3)
    assert photo.getpixel((10, 500)) == pytest.approx((0, 0, 255), abs=3)


def test_malformed_metadata_is_ignored(client, user):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: ROTATE_90_CLOCKWISE, ExifTags.Base.Make: "Phone"})
    make_tag, resolution_tag = b"\x01\x0f", b"\x01\x1a"
    content = encode_image(exif=exif.tobytes().replace(make_tag, resolution_tag))

    assert upload_photo(client, user, content).status_code == 200


def test_16_bit_grey_keeps_its_brightness(client, user):
    content = encode_image(Image.new("I;16", (8, 8), 100 * 256), "PNG")

    assert fetch_stored_photo(client, user, content).getpixel((0, 0)) == (100, 100, 100)


def test_stored_photo_has_no_metadata(client, user):
    photo = fetch_stored_photo(client, user, encode_phone_photo())

    assert [key for key in photo.info if not key.startswith("jfif")] == []


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGBA", "PNG"), ("P", "PNG"), ("CMYK", "JPEG"), ("L", "JPEG"), ("RGB", "WEBP")],
)
def test_photo_is_stored_as_square_jpeg(client, user, mode, image_format):
    photo = fetch_stored_photo(client, user, encode_image(Image.new(mode, (90, 30)), image_format))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", encode_image(image_format="GIF"), encode_phone_photo()[:5000]],
    ids=["empty", "text", "gif", "truncated"],
)
def test_unreadable_photo_is_refused(client, user, content):
    assert upload_photo(client, user, content).json["error"] == "invalid_photo"


def test_photo_with_too_many_pixels_is_refused(client, user):
    content = encode_image(Image.new("1", (5000, 4000)), "PNG")

    assert upload_photo(client, user, content).json["error"] == "photo_too_large"


@pytest.mark.parametrize("byte_count", [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES * 2])
def test_photo_with_too_many_bytes_is_refused(client, user, byte_count):
    assert upload_photo(client, user, bytes(byte_count)).json["error"] == "photo_too_large"


def test_new_photo_replaces_stored_one(client, user, services):
    upload_photo(client, user)

    upload_photo(client, user)

    assert list(services.photo_storage.content_by_key) == [user.photo_key]


def test_removed_photo_leaves_the_store(client, user, services):
    upload_photo(client, user)

    response = client.delete("/me/photo", user=user)

    assert (response.json["photoUrl"], services.photo_storage.content_by_key) == (None, {})


@pytest.mark.parametrize("key", ["0" * 32 + ".jpg", "%00"])
def test_unknown_photo_is_not_found(client, key):
    assert client.get(f"/photos/{key}").status_code == 404
