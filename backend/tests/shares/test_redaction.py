import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tuckleaf.services.shares.redaction import Redactor


def redact_text(text, name=None, hidden_words=()):
    return Redactor(name, "partner", hidden_words).redact_text(text)


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Daniel", "daniel, DANIEL!", "[Partner], [Partner]!"),
        ("Daniel", "Daniel's and Daniel’s car", "[Partner]'s and [Partner]’s car"),
        ("Daniel", "daniels car", "[Partner]s car"),
        ("James", "James' car", "[Partner]' car"),
        ("Daniel", "_Daniel_ @daniel99 ❤️Daniel™", "_[Partner]_ @[Partner]99 ❤️[Partner]™"),
        ("Daniel", "'Daniel' d'Daniel", "'[Partner]' d'[Partner]"),
        ("Daniel", "Ｄａｎｉｅｌ and Dan\u00adiel", "[Partner] and [Partner]"),
        ("Daniel", "Dan\u200biel left", "[Partner] left"),
        ("DanielK", "Daniel left", "[Partner] left"),
        ("José", "Jose, JOSÉ, Jose\u0301.", "[Partner], [Partner], [Partner]."),
        ("Zoe", "Café with Zoë", "Café with [Partner]"),
        ("Søren Łukasz", "soren or lukasz", "[Partner] or [Partner]"),
        ("Strauß", "STRAUSS left", "[Partner] left"),
        ("Daniel Okafor", "Daniel Okafor, or Mr Okafor", "[Partner], or Mr [Partner]"),
        ("Mary-Jane", "Mary, jane, MaryJane, Mary Jane", "[Partner], " * 3 + "[Partner]"),
        ("O’Brien", "O'Brien, obrien at 5 o'clock", "[Partner], [Partner] at 5 o'clock"),
        ("Daniel ❤️", "Daniel left", "[Partner] left"),
        ("🐍", "🐍 called", "[Partner] called"),
        ("小明", "今天小明没来", "今天[Partner]没来"),
        ("Daniel", "今天Daniel没来", "今天[Partner]没来"),
        ("Иван", "ИВАН ушёл", "[Partner] ушёл"),
        ("أحمد", "قال احمد لا", "قال [Partner] لا"),
        ("राम", "राम और रामायण", "[Partner] और रामायण"),
        ("Tom from work", "From Tom, after work", "From [Partner], after work"),
        ("Will Smith", "will smith will call", "[Partner] will call"),
    ],
)
def test_the_role_replaces_each_form_of_the_name(name, text, expected):
    assert redact_text(text, name) == expected


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Dan", "Danielle danced in Sudan"),
        ("Don", "Don't, I don’t"),
        ("Jean", "my jeans"),
        ("Les", "less often"),
        ("D", "HE'D Decided"),
        ("Ha", "Has it"),
        ("(.*)", "Any text"),
    ],
)
def test_the_name_is_not_replaced_inside_another_word(name, text):
    assert redact_text(text, name) == text


@pytest.mark.parametrize("name", ["Will", "May", "Hope", "Mark"])
def test_a_name_that_is_a_common_word_is_replaced_only_where_capitalised(name):
    text = f"{name} {name.lower()}, {name.upper()}"
    assert redact_text(text, name.lower()) == f"[Partner] {name.lower()}, [Partner]"


@pytest.mark.parametrize(
    ("word", "text", "expected"),
    [
        ("Leeds", "LEEDS, leeds's, Leedsway", "[hidden], [hidden]'s, Leedsway"),
        ("Sarah’s", "sarah and Sarah’s", "[hidden] and [hidden]’s"),
        ("42", "42b, not 420", "[hidden]b, not 420"),
        ("will", "Will will", "[Partner] [hidden]"),
        ("partner", "Will, my partner", "[Partner], my [hidden]"),
        ("\u0301", "Café", "Café"),
    ],
)
def test_a_hidden_word_is_replaced_everywhere(word, text, expected):
    assert redact_text(text, "Will", [word]) == expected


@settings(derandomize=True, max_examples=200, deadline=None, database=None)
@given(st.text(max_size=20), st.text(max_size=20), st.text(min_size=1, max_size=8))
def test_the_name_never_survives_between_arbitrary_texts(prefix, suffix, hidden_word):
    assert "Xavier" not in redact_text(f"{prefix} Xavier {suffix}", "xavier", [hidden_word])


@settings(derandomize=True, max_examples=200, deadline=None, database=None)
@given(st.text(st.characters(categories=["Lu", "Lo"]), min_size=2, max_size=8))
def test_any_capitalised_name_is_replaced(name):
    assert name not in redact_text(f"1 {name} 2", name).replace("[Partner]", "")
