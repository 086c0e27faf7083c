import pytest
from fastapi.testclient import TestClient

from app.application import create_app
from app.core.settings import Settings

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture
def create_client(settings, tmp_path):
    directory = tmp_path / "dist"
    directory.mkdir()
    (directory / "index.html").write_text("<title>Doorstamp</title>")

    def build_client(**overrides):
        values = dict(settings, backoffice_directory=directory, **overrides)
        return TestClient(create_app(Settings(**values)), headers={"Accept": "text/html"})

    return build_client


def get_policy(response):
    directives = response.headers["Content-Security-Policy"].split("; ")
    return dict(directive.split(" ", 1) for directive in directives)


@pytest.mark.parametrize("path", ["/backoffice", "/backoffice/", "/backoffice/shipments/42"])
def test_backoffice_paths_serve_the_console_under_a_strict_policy(create_client, path):
    response = create_client().get(path)

    assert response.text == "<title>Doorstamp</title>"
    assert get_policy(response)["default-src"] == "'self'"
    assert get_policy(response)["img-src"] == "'self' blob: data:"


def test_missing_backoffice_script_is_404(create_client):
    response = create_client().get("/backoffice/assets/old.js", headers={"Accept": "*/*"})

    assert response.status_code == 404


def test_policy_allows_images_from_the_tile_origin(create_client):
    client = create_client(map_tile_url="https://{s}.tiles.example/{z}/{x}/{y}.png?key=1")

    image_sources = get_policy(client.get("/backoffice/"))["img-src"]

    assert image_sources == "'self' blob: data: https://*.tiles.example"


def test_listed_origin_may_read_the_etag(create_client):
    client = create_client(cors_origins=f"http://localhost:1, {PREVIEW_ORIGIN}")

    headers = client.get("/backoffice/", headers={"Origin": PREVIEW_ORIGIN}).headers

    assert headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert "ETag" in headers["Access-Control-Expose-Headers"]


def test_no_origin_is_allowed_by_default(create_client):
    headers = create_client().get("/backoffice/", headers={"Origin": PREVIEW_ORIGIN}).headers

    assert "Access-Control-Allow-Origin" not in headers
