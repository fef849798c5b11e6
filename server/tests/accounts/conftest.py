import pytest
from PIL import Image

from tests.support.images import encode_image

LOGO_CONTENT = encode_image(
    Image.new("RGBA", (1024, 256), (255, 0, 0, 128)), "PNG", compress_level=0
)


@pytest.fixture
def upload_logo(api_client, headers):
    def upload_logo(content=LOGO_CONTENT, headers=headers):
        files = {"file": ("logo.png", content, "image/png")}
        return api_client.put("/account/logo", headers=headers, files=files)

    return upload_logo


@pytest.fixture
def count_stored_files(settings):
    return lambda: sum(path.is_file() for path in settings.storage_directory.rglob("*"))
