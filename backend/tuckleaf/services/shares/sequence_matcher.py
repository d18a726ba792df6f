"""An Aho-Corasick automaton: it finds any number of token sequences in one pass over a text."""

from collections import deque
from collections.abc import Iterable, Iterator, Sequence


class MatchState:
    """The longest suffix of the tokens read so far that is a prefix of some sequence."""

    def __init__(self) -> None:
        self.children: dict[str, MatchState] = {}
        # The sequence that ends at this state, joined.
        self.term = ""
        # The state of the longest proper suffix, and of the longest one that has a term.
        self.suffix: MatchState | None = None
        self.term_suffix: MatchState | None = None

    def read_token(self, token: str) -> "MatchState":
        state = self
        while state.suffix and token not in state.children:
            state = state.suffix
        return state.children.get(token, state)

    def list_terms(self) -> Iterator[str]:
        """Yield the terms that end at the last token, longest first."""
        state = self if self.term else self.term_suffix
        while state:
            yield state.term
            state = state.term_suffix


def build_matcher(sequences: Iterable[Sequence[str]]) -> MatchState:
    """Return the state before the first token."""
    root = MatchState()
    for sequence in sequences:
        state = root
        for token in sequence:
            state = state.children.setdefault(token, MatchState())
        state.term = "".join(sequence)

    queue = deque([root])
    while queue:
        state = queue.popleft()
        for token, child in state.children.items():
            child.suffix = suffix = state.suffix.read_token(token) if state.suffix else root
            child.term_suffix = suffix if suffix.term else suffix.term_suffix
            queue.append(child)
    return root
