"""Leaves only the notifications of the last day unread."""

from ciranda.modules.notifications.inbox import mark_all_notifications_read
from dev.seed.people import APPROVED_PEOPLE, BLOCKED_PERSON, Person
from dev.seed.timeline import Timeline

MINUTES_PER_DAY = 24 * 60


def schedule_events(timeline: Timeline) -> None:
    for person in (*APPROVED_PEOPLE, BLOCKED_PERSON):
        timeline.add_recent(MINUTES_PER_DAY, read_notifications, person)


def read_notifications(person: Person) -> None:
    mark_all_notifications_read(person.get_user().id)
