from hypothesis import given, settings
from hypothesis import strategies as st

from tuckleaf.services.shares.sequence_matcher import build_matcher


@settings(derandomize=True, deadline=None, database=None)
@given(st.sets(st.text("abc", min_size=1, max_size=4), max_size=8), st.text("abc", max_size=20))
def test_each_state_lists_the_terms_that_end_there_longest_first(terms, text):
    state = build_matcher(terms)

    for end, token in enumerate(text, start=1):
        state = state.read_token(token)

        expected_terms = [term for term in terms if text[:end].endswith(term)]
        assert list(state.list_terms()) == sorted(expected_terms, key=len, reverse=True)
