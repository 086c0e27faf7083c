import errno
import os

import pytest

from app.models import Media
from app.services.media import MAX_MEDIA_BYTES
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_attempt, build_image, build_upload, create_id


@pytest.fixture
def create_attempt(factory, sheet, post_as_agent):
    def post_attempt(task=None, **fields):
        body = build_attempt(task or factory.create_task(sheet), **fields)
        post_as_agent("/attempts", body)
        return body

    return post_attempt


@pytest.fixture
def attempt(create_attempt):
    return create_attempt()


@pytest.fixture
def upload_media(client, agent_headers):
    def post_media(attempt, headers=agent_headers, **options):
        return client.post("/media", headers=headers, **build_upload(attempt, **options))

    return post_media


@pytest.fixture
def download_media(client, attempt):
    return lambda headers: client.get(f"/media/{attempt['signatureMediaId']}", headers=headers)


@pytest.mark.parametrize("image_format", ["png", "jpeg"])
def test_upload_is_served_unchanged(
    attempt, upload_media, download_media, agent_headers, image_format
):
    content = build_image(image_format)

    assert upload_media(attempt, content=content).status_code == 201

    response = download_media(agent_headers)
    assert response.content == content
    assert response.headers["Content-Type"] == f"image/{image_format}"


def test_only_the_agent_and_the_hubs_supervisors_read_a_file(
    factory, supervisor, other_agent, attempt, upload_media, download_media
):
    upload_media(attempt)
    readers = [supervisor, other_agent, factory.create_supervisor(factory.create_hub())]

    responses = [download_media(factory.build_headers(reader)) for reader in readers]

    assert [response.status_code for response in responses] == [200, 404, 404]


def test_bulk_signature_is_one_record_under_any_of_its_attempts(
    create_attempt, attempt, upload_media, count_rows
):
    sibling = create_attempt(signatureMediaId=attempt["signatureMediaId"])

    first, replay = upload_media(attempt), upload_media(sibling)

    assert (replay.status_code, replay.json()) == (200, first.json())
    assert count_rows(Media) == 1


def test_media_of_a_clashing_attempt_is_accepted(factory, sheet, create_attempt, upload_media):
    clash = create_attempt(factory.create_task(sheet, status="DONE"))

    assert upload_media(clash).status_code == 201


def test_other_content_under_a_stored_id_is_refused(
    attempt, upload_media, download_media, agent_headers
):
    upload_media(attempt)

    response = upload_media(attempt, content=build_image(color="red"))

    assert response.json()["code"] == "ID_REUSED"
    assert download_media(agent_headers).content == build_image()


@pytest.mark.parametrize("fields", [{"id": create_id()}, {"kind": "POD"}])
def test_id_must_be_referenced_by_the_attempt_under_its_kind(attempt, upload_media, fields):
    assert upload_media(attempt, **fields).status_code == 422


def test_another_agents_attempt_is_not_found(factory, other_agent, attempt, upload_media):
    assert upload_media(attempt, factory.build_headers(other_agent)).status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html></html>", id="html"),
        pytest.param(b"\xff\xd8\xff\xe0" + bytes(200), id="JPEG signature only"),
        pytest.param(build_image("GIF"), id="GIF"),
        pytest.param(build_image("JPEG", size=(900, 900))[:4000], id="truncated JPEG"),
        pytest.param(build_image("PNG", size=(900, 900))[:2000], id="truncated PNG"),
    ],
)
def test_file_must_be_a_complete_jpeg_or_png(attempt, upload_media, count_rows, content):
    response = upload_media(attempt, content=content)

    assert (response.status_code, response.json()["code"]) == (422, "INVALID_IMAGE")
    assert count_rows(Media) == 0


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(0, 201), (1, 413), (10**6, 413)])
def test_file_size_is_limited(attempt, upload_media, excess_bytes, status_code):
    content = build_image().ljust(MAX_MEDIA_BYTES + excess_bytes, b"\0")

    assert upload_media(attempt, content=content).status_code == status_code


def test_client_file_name_is_ignored(settings, attempt, upload_media):
    remote_key = upload_media(attempt, filename="../../outside.png").json()["remoteKey"]

    assert "outside" not in remote_key
    assert (settings.media_directory / remote_key).is_file()


def test_full_disk_answers_503_and_leaves_no_file(settings, attempt, upload_media, monkeypatch):
    def fail_to_sync(descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    paths_before = set(settings.media_directory.rglob("*.*"))
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", fail_to_sync)
        assert upload_media(attempt).status_code == 503

    assert set(settings.media_directory.rglob("*.*")) == paths_before
    assert upload_media(attempt).status_code == 201


def test_20_concurrent_replays_store_one_file(attempt, upload_media, download_media, agent_headers):
    responses = run_concurrently(upload_media, [attempt] * 20)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert download_media(agent_headers).content == build_image()


def test_replay_writes_a_file_that_is_missing_from_the_disk(
    settings, attempt, upload_media, download_media, agent_headers
):
    (settings.media_directory / upload_media(attempt).json()["remoteKey"]).unlink()

    assert upload_media(attempt).status_code == 200
    assert download_media(agent_headers).content == build_image()
