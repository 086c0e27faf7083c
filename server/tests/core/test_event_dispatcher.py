from uuid import uuid4

from app.core.event_dispatcher import MAX_QUEUED_EVENTS, EventDispatcher, Subscription
from app.core.events import Event, EventType


def test_backlog_of_a_slow_socket_collapses_into_one_reload_event():
    subscription = Subscription(uuid4(), "BLR", is_supervisor=True)

    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscription.deliver(Event(EventType.PINGS_RECEIVED, "BLR", uuid4()))

    assert subscription.events.get_nowait() == Event(EventType.RUN_SHEETS_CHANGED, "BLR")
    assert subscription.events.empty()


def test_closed_socket_receives_nothing():
    dispatcher = EventDispatcher()
    subscription = Subscription(uuid4(), "BLR", is_supervisor=True)

    with dispatcher.register(subscription):
        dispatcher.dispatch(Event(EventType.TASKS_CHANGED, "BLR"))
    dispatcher.dispatch(Event(EventType.TASKS_CHANGED, "BLR"))

    assert subscription.events.qsize() == 1
