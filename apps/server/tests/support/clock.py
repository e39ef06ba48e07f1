from datetime import timedelta


class FrozenClock:
    def __init__(self, current_time):
        self._current_time = current_time

    def get_current_time(self):
        return self._current_time

    def set_time(self, current_time):
        self._current_time = current_time

    def advance(self, **duration):
        """Take the arguments of `timedelta`: `clock.advance(minutes=31)`."""
        self._current_time += timedelta(**duration)
