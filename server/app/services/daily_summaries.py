"""Mails each supervisor one summary per working day."""

from collections import defaultdict
from datetime import date, datetime, time, timedelta
from functools import partial
from typing import Any
from zoneinfo import ZoneInfo

import structlog
from aiosmtplib import SMTPException
from fastapi_mail import FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date
from app.core.context import AppContext
from app.core.formatting import format_amount, format_date, format_local_time
from app.core.mail import MailSettings, create_mailer
from app.crud import daily_summaries
from app.crud.hubs import list_hubs
from app.crud.supervisor.users import load_user_references
from app.models import Hub, User
from app.services.supervisor.monitoring import get_hub_summary
from app.services.supervisor.run_sheets import describe_sheets

# After downtime, the summaries of this many earlier days are still sent.
CATCH_UP_DAYS = 7
MISSING_PROOF_PERIOD = timedelta(days=30)

logger = structlog.get_logger()


async def send_due_summaries(context: AppContext, settings: MailSettings, now: datetime) -> int:
    """Returns the number of messages sent."""
    mailer = create_mailer(settings)
    if mailer is None:
        return 0
    async with context.create_session() as session:
        hubs = await list_hubs(session)
    message_count = 0
    for hub in hubs:
        for due_at in list_due_times(hub.time_zone, settings.mail_summary_time, now):
            message_count += await send_hub_summary(context, mailer, hub, due_at, now)
    return message_count


def list_due_times(time_zone: str, summary_time: time, now: datetime) -> list[datetime]:
    zone = ZoneInfo(time_zone)
    today = get_local_date(now, time_zone)
    days = (today - timedelta(days=age) for age in range(CATCH_UP_DAYS, -1, -1))
    return [due_at for day in days if (due_at := datetime.combine(day, summary_time, zone)) <= now]


async def send_hub_summary(
    context: AppContext, mailer: FastMail, hub: Hub, due_at: datetime, now: datetime
) -> int:
    day = due_at.date()
    async with context.create_session() as session:
        recipients = await daily_summaries.list_pending_recipients(session, hub.id, day, due_at)
        if not recipients:
            return 0
        variables = await build_template_variables(session, hub, day, now)
    results = [await send_once(context, mailer, item, day, variables) for item in recipients]
    return sum(results)


async def send_once(
    context: AppContext, mailer: FastMail, recipient: User, day: date, variables: dict[str, Any]
) -> bool:
    """The claim is committed only after the SMTP server accepts, so a failure is retried."""
    message = MessageSchema.model_validate(
        {
            "recipients": [recipient.email],
            "subject": variables["title"],
            "template_body": variables,
            "subtype": MessageType.html,
        }
    )
    async with context.create_session() as session:
        if not await daily_summaries.claim_summary(session, recipient, day):
            return False
        try:
            await mailer.send_message(message, template_name="daily_summary.html.jinja")
        except (ConnectionErrors, SMTPException, OSError) as error:
            error_type = type(error.__context__ or error).__name__
            logger.error("summary_not_sent", recipient_id=recipient.id, error_type=error_type)
            return False
        await session.commit()
        return True


async def build_template_variables(
    session: AsyncSession, hub: Hub, day: date, now: datetime
) -> dict[str, Any]:
    sheets = await daily_summaries.list_day_sheets(session, hub.id, day)
    missing_proof = await daily_summaries.list_missing_proof(
        session, hub.id, day - MISSING_PROOF_PERIOD, day
    )
    awbs_by_agent = defaultdict(list)
    for agent_id, awb in missing_proof:
        awbs_by_agent[agent_id].append(awb)
    agents = await load_user_references(session, awbs_by_agent)
    return {
        # The title is also the Subject header, which must not contain a line break.
        "title": f"{' '.join(hub.name.split())}: summary of {format_date(day)}",
        "generated_at": format_local_time(now, hub.time_zone),
        "summary": await get_hub_summary(session, hub.id, day),
        "sheets": await describe_sheets(session, sheets),
        "missing_proof_count": len(missing_proof),
        "missing_proof": [(agents[agent_id], awbs) for agent_id, awbs in awbs_by_agent.items()],
        "format_amount": partial(format_amount, currency=hub.currency, locale=hub.locale),
    }
