import os
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import suppress
from io import BytesIO

import httpx2
from PIL import Image
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from app.core.database import build_engine_url
from tests.support.databases import migrate_database
from tests.support.factory import Factory
from tests.support.payloads import build_attempt, build_upload
from tests.support.processes import PostgresProcess, wait_until


def build_noise_image():
    output = BytesIO()
    Image.frombytes("RGB", (500, 500), os.urandom(500 * 500 * 3)).save(output, "PNG")
    return output.getvalue()


def test_service_resumes_after_a_postgresql_crash(settings, start_api, exit_stack):
    postgres = exit_stack.enter_context(PostgresProcess())
    migrate_database(postgres.url)
    engine = create_engine(build_engine_url(postgres.url), poolclass=NullPool)
    with Session(engine, expire_on_commit=False) as session:
        factory = Factory(session, settings)
        agent = factory.create_agent(factory.create_hub())
        sheet = factory.create_sheet(agent)
        acknowledged, queued = (build_attempt(factory.create_task(sheet)) for _ in range(2))
    client = start_api(factory.build_headers(agent), database_url=postgres.url).client
    assert client.post("/attempts", json=acknowledged).status_code == 201

    with postgres.shut_down():
        responses = [client.post("/attempts", json=queued), client.get("/health")]

    assert [(row.status_code, row.json()["code"]) for row in responses] == [
        (503, "SERVICE_UNAVAILABLE")
    ] * 2
    wait_until(lambda: client.post("/attempts", json=queued).status_code == 201)
    assert client.post("/attempts", json=acknowledged).status_code == 200


def test_uploads_resume_when_the_media_directory_is_writable_again(
    factory, sheet, agent_headers, start_api, tmp_path
):
    # A file in its place makes the directory unwritable even for root.
    media_directory = tmp_path / "media"
    client = start_api(agent_headers, media_directory=media_directory).client
    attempt = build_attempt(factory.create_task(sheet))
    client.post("/attempts", json=attempt)

    media_directory.touch()
    assert client.post("/media", **build_upload(attempt)).status_code == 503

    media_directory.unlink()
    assert client.post("/media", **build_upload(attempt)).status_code == 201


def test_api_killed_during_uploads_loses_nothing_acknowledged(
    factory, sheet, agent_headers, start_api
):
    api = start_api(agent_headers)
    content = build_noise_image()
    attempts = [build_attempt(factory.create_task(sheet)) for _ in range(30)]
    for attempt in attempts:
        api.client.post("/attempts", json=attempt)

    def upload_media(attempt):
        with suppress(httpx2.TransportError):
            return api.client.post("/media", **build_upload(attempt, content)).status_code

    with ThreadPoolExecutor(6) as executor:
        uploads = [executor.submit(upload_media, attempt) for attempt in attempts]
        next(as_completed(uploads))
        api.stop()
    api.start()

    for attempt, first_upload in zip(attempts, uploads, strict=True):
        path = f"/media/{attempt['signatureMediaId']}"
        download = api.client.get(path)
        is_never_stored = download.status_code == 404 and first_upload.result() is None
        assert is_never_stored or download.content == content
        assert upload_media(attempt) in (200, 201)
        assert api.client.get(path).content == content
