"""Recalculation of the ratings of one game type after its history of rated matches changed."""

import heapq
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from cueline.rules.elo import (
    INITIAL_STATE,
    RatingState,
    advance_state,
    calculate_deltas,
)


class RatedMatch(NamedTuple):
    """A rated match with both players' states from before it and the resulting deltas."""

    sequence: int
    player_a_id: UUID
    player_b_id: UUID
    is_won_by_a: bool
    state_a: RatingState
    state_b: RatingState
    delta_a: int
    delta_b: int

    @property
    def state_after_a(self) -> RatingState:
        return advance_state(self.state_a, self.delta_a)

    @property
    def state_after_b(self) -> RatingState:
        return advance_state(self.state_b, self.delta_b)

    def get_states_before(self) -> dict[UUID, RatingState]:
        return {self.player_a_id: self.state_a, self.player_b_id: self.state_b}

    def get_states_after(self) -> dict[UUID, RatingState]:
        return {self.player_a_id: self.state_after_a, self.player_b_id: self.state_after_b}

    def recalculate(self, state_a: RatingState, state_b: RatingState) -> "RatedMatch":
        """Return this match as rated from `state_a` and `state_b`."""
        delta_a, delta_b = calculate_deltas(state_a, state_b, is_won_by_a=self.is_won_by_a)
        return RatedMatch(*self[:4], state_a, state_b, delta_a, delta_b)


class Divergence(NamedTuple):
    """A sequence number after which the stored history is wrong for the players in `states`.

    For a removed match `states` holds the states from before it; for an inserted match, the
    states after it.
    """

    sequence: int
    states: dict[UUID, RatingState]


@dataclass
class ReplayResult:
    changed_matches: list[RatedMatch] = field(default_factory=list)
    """The corrected values of the matches whose stored values are wrong."""
    stored_matches: list[RatedMatch] = field(default_factory=list)
    """The stored values of `changed_matches`, in the same order."""
    final_states: dict[UUID, RatingState] = field(default_factory=dict)

    def record_change(self, stored: RatedMatch, replayed: RatedMatch) -> None:
        if replayed != stored:
            self.stored_matches.append(stored)
            self.changed_matches.append(replayed)


# Yields one player's remaining rated matches after a sequence number, in sequence order.
MatchSource = Callable[[UUID, int], Iterator[RatedMatch]]


def replay_all_ratings(matches: Iterable[RatedMatch]) -> ReplayResult:
    """Rate `matches`, given in sequence order, from the initial state."""
    result = ReplayResult()
    states = result.final_states
    for stored in matches:
        replayed = stored.recalculate(
            states.get(stored.player_a_id, INITIAL_STATE),
            states.get(stored.player_b_id, INITIAL_STATE),
        )
        states.update(replayed.get_states_after())
        result.record_change(stored, replayed)
    return result


def replay_ratings(divergences: Iterable[Divergence], iterate_matches: MatchSource) -> ReplayResult:
    """Give the same corrections as `replay_all_ratings` while reading only affected matches.

    A player is followed from the point where their state differs from the stored one and dropped
    once it is equal again. `final_states` omits dropped players, whose stored rating is correct.
    """
    replay = _IncrementalReplay(iterate_matches)
    for divergence in divergences:
        replay.enqueue(divergence)
    return replay.run()


@dataclass(slots=True)
class _FollowedPlayer:
    state: RatingState
    later_matches: Iterator[RatedMatch]


class _IncrementalReplay:
    def __init__(self, iterate_matches: MatchSource) -> None:
        self._iterate_matches = iterate_matches
        self._result = ReplayResult()
        self._followed: dict[UUID, _FollowedPlayer] = {}
        self._sequence_heap: list[int] = []
        self._queued_steps: dict[int, Divergence | RatedMatch] = {}

    def enqueue(self, step: Divergence | RatedMatch) -> None:
        # Both players of a match may be followed; the match is replayed once.
        if step.sequence not in self._queued_steps:
            self._queued_steps[step.sequence] = step
            heapq.heappush(self._sequence_heap, step.sequence)

    def run(self) -> ReplayResult:
        while self._sequence_heap:
            step = self._queued_steps.pop(heapq.heappop(self._sequence_heap))
            if isinstance(step, Divergence):
                self._apply_divergence(step)
            else:
                self._replay_match(step)
        for player_id, player in self._followed.items():
            self._result.final_states[player_id] = player.state
        return self._result

    def _apply_divergence(self, divergence: Divergence) -> None:
        for player_id, state in divergence.states.items():
            # A followed player's state already reflects every earlier divergence.
            if player_id not in self._followed:
                self._follow_player(player_id, state, divergence.sequence)

    def _replay_match(self, stored: RatedMatch) -> None:
        player_a = self._followed.get(stored.player_a_id)
        player_b = self._followed.get(stored.player_b_id)
        replayed = stored.recalculate(
            player_a.state if player_a else stored.state_a,
            player_b.state if player_b else stored.state_b,
        )
        self._result.record_change(stored, replayed)
        for player_id, player, stored_state, stored_delta, delta in (
            (stored.player_a_id, player_a, stored.state_a, stored.delta_a, replayed.delta_a),
            (stored.player_b_id, player_b, stored.state_b, stored.delta_b, replayed.delta_b),
        ):
            if player is None:
                if delta != stored_delta:
                    self._follow_player(
                        player_id, advance_state(stored_state, delta), stored.sequence
                    )
                continue
            player.state = advance_state(player.state, delta)
            if player.state == advance_state(stored_state, stored_delta):
                del self._followed[player_id]
            else:
                self._enqueue_next_match(player)

    def _follow_player(self, player_id: UUID, state: RatingState, sequence: int) -> None:
        player = _FollowedPlayer(state, self._iterate_matches(player_id, sequence))
        self._followed[player_id] = player
        self._enqueue_next_match(player)

    def _enqueue_next_match(self, player: _FollowedPlayer) -> None:
        next_match = next(player.later_matches, None)
        if next_match is not None:
            self.enqueue(next_match)
