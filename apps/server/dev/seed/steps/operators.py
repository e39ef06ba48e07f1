from dev.operators import create_test_operators
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline


def schedule_events(timeline: Timeline) -> None:
    timeline.add(HISTORY_DAY_COUNT + 3, "09:00", create_test_operators)
