from collections import defaultdict

from ciranda.live_events import get_user_room


class LiveEventRecorder:
    def __init__(self):
        self._topics_by_room = defaultdict(set)

    def record_event(self, _event_name, payload, to):
        self._topics_by_room[to].update(payload["topics"])

    def get_topics(self, user):
        return self._topics_by_room[get_user_room(user.id)]
