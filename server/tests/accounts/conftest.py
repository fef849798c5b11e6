from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture
def sitter(create_sitter):
    return create_sitter()


@pytest.fixture
def headers(sitter, create_auth_headers):
    return create_auth_headers(sitter)


@pytest.fixture
def logo_content():
    output = BytesIO()
    Image.new("RGBA", (1024, 256), (255, 0, 0, 128)).save(output, "PNG", compress_level=0)
    return output.getvalue()


@pytest.fixture
def upload_logo(api_client, headers, logo_content):
    def upload_logo(content=logo_content, headers=headers):
        files = {"file": ("logo.png", content, "image/png")}
        return api_client.put("/account/logo", headers=headers, files=files)

    return upload_logo


@pytest.fixture
def count_stored_files(settings):
    return lambda: sum(path.is_file() for path in settings.storage_directory.rglob("*"))
