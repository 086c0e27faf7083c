from datetime import UTC, date, datetime, timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from bs4 import BeautifulSoup

from app.core.mail import MailSettings
from app.core.settings import load_settings
from app.services.daily_summaries import send_due_summaries
from tests.support.concurrency import run_concurrently
from tests.support.processes import find_free_port
from tests.support.supervisor_client import SupervisorClient

DAY = date(2027, 3, 25)
# 21:00 on `DAY` in the hub's zone, Asia/Kolkata.
DUE_TIME = datetime(2027, 3, 25, 15, 30, tzinfo=UTC)
ACCOUNT_CREATION_TIME = DUE_TIME - timedelta(days=30)


class Inbox:
    def __init__(self):
        self.messages = []
        self.refused_addresses = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return sorted(message["To"].addresses[0].addr_spec for message in self.messages)

    def get_page(self):
        [message] = self.messages
        return BeautifulSoup(message.get_body().get_content(), "html.parser")

    def get_text(self):
        return " ".join(self.get_page().get_text(" ").split())


@pytest.fixture
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture
def create_recipient(factory):
    return lambda hub, email, **columns: factory.create_supervisor(
        hub, email=email, **{"created_at": ACCOUNT_CREATION_TIME} | columns
    )


@pytest.fixture(autouse=True)
def supervisor(create_recipient, hub):
    return create_recipient(hub, "anita@example.com")


@pytest.fixture(autouse=True)
def sheet(factory, agent):
    return factory.create_sheet(agent, date=DAY)


@pytest.fixture
def run_job(context, run_async, smtp_server):
    def run_with_settings(now=DUE_TIME, **overrides):
        defaults = {
            "mail_server": smtp_server.hostname,
            "mail_port": smtp_server.port,
            "mail_security": "none",
            "mail_from": "doorstamp@example.com",
        }
        return run_async(send_due_summaries, context, MailSettings(**defaults | overrides), now)

    return run_with_settings


def test_reports_results_cash_reviews_and_missing_proof(run_job, inbox, factory, sheet):
    delivered = factory.create_task(sheet, payment_mode="COD", cod_amount=125000)
    factory.create_media(factory.create_attempt(delivered, review_reasons=["NO_LOCATION"]))
    factory.create_attempt(factory.create_task(sheet, awb="NOPHOTO"), outcome="FAILED")
    factory.create_task(sheet)

    run_job()

    assert inbox.messages[0]["Subject"] == "Indiranagar: summary of 25 March 2027"
    assert (
        "Done 1 of 3 Failed 1 Pending 1 Cash collected ₹1,25,000.00 Open reviews 1 "
        "Proof still missing 1"
    ) in inbox.get_text()
    assert inbox.get_text().endswith("Ravi Kumar (BLR-0142): NOPHOTO")


def test_reports_a_shortfall_at_closing(run_job, inbox, factory, sheet, client, supervisor_headers):
    factory.create_attempt(factory.create_task(sheet, payment_mode="COD", cod_amount=500))
    SupervisorClient(client, supervisor_headers).close_sheet(sheet, "450")

    run_job()

    assert "₹500.00 ₹450.00 ₹50.00 short" in inbox.get_text()


def test_users_text_stays_text(run_job, inbox, factory, hub, agent):
    hub.name = "ಇಂದಿರಾನಗರ\r\nBcc: other@example.com"
    agent.name = "<i>Shop</i> {{ 7 * 7 }}"
    factory.save(agent)

    run_job()

    assert agent.name in inbox.get_text()
    assert (inbox.get_page().i, inbox.messages[0]["Bcc"]) == (None, None)
    assert inbox.messages[0]["Subject"].startswith("ಇಂದಿರಾನಗರ Bcc: other@example.com")


def test_waits_for_the_evening_in_each_hubs_zone(run_job, factory, create_recipient):
    hub = factory.create_hub(time_zone="Europe/London")
    create_recipient(hub, "oliver@example.com")
    factory.create_sheet(factory.create_agent(hub), date=DAY)

    times = [DUE_TIME - timedelta(seconds=1), DUE_TIME, datetime(2027, 3, 25, 21, tzinfo=UTC)]

    assert [run_job(now) for now in times] == [0, 1, 1]


def test_repeated_runs_send_one_message(run_job, inbox):
    run_concurrently(run_job, [DUE_TIME] * 3)
    run_job()

    assert inbox.list_recipients() == ["anita@example.com"]


def test_catches_up_on_working_days_after_downtime(run_job, inbox, factory, agent):
    factory.create_sheet(agent, date=DAY + timedelta(days=2))

    run_job(DUE_TIME + timedelta(days=3))

    assert [message["Subject"][-13:] for message in inbox.messages] == [
        "25 March 2027",
        "27 March 2027",
    ]


def test_mails_only_the_hubs_active_supervisors(run_job, inbox, factory, hub, create_recipient):
    create_recipient(hub, None)
    create_recipient(hub, "inactive@example.com", active=False)
    create_recipient(hub, "agent@example.com", role="agent")
    create_recipient(hub, "newer@example.com", created_at=DUE_TIME + timedelta(hours=1))
    create_recipient(factory.create_hub(), "elsewhere@example.com")

    run_job(DUE_TIME + timedelta(hours=2))

    assert inbox.list_recipients() == ["anita@example.com"]


def test_retries_only_the_refused_recipient(run_job, inbox, hub, create_recipient):
    create_recipient(hub, "vikram@example.com")
    inbox.refused_addresses = {"anita@example.com"}
    assert run_job() == 1

    inbox.refused_addresses = set()
    run_job()

    assert inbox.list_recipients() == ["anita@example.com", "vikram@example.com"]


def test_sends_nothing_unencrypted_when_starttls_is_required(run_job, inbox):
    assert (run_job(mail_security="starttls"), inbox.messages) == (0, [])


def test_does_nothing_without_an_smtp_server(run_job):
    assert [run_job(mail_server=None), run_job()] == [0, 1]


def test_a_server_without_a_sender_is_a_settings_error(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "127.0.0.1")
    monkeypatch.delenv("MAIL_FROM", raising=False)

    with pytest.raises(SystemExit, match=r"MAIL_FROM: .* required when MAIL_SERVER is set"):
        load_settings(MailSettings)
