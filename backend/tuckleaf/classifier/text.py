"""Text normalisation, tokenisation and stemming, shared by training and inference."""

import json
import re
import unicodedata
from functools import lru_cache
from pathlib import Path

import snowballstemmer

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_WORD_LENGTH = 30

_WORD_FORMS = json.loads((DATA_DIRECTORY / "word_forms.json").read_text(encoding="utf-8"))
_SPELLINGS: dict[str, str] = _WORD_FORMS["spellings"]
_LEMMAS: dict[str, str] = _WORD_FORMS["lemmas"]
_IGNORED_CHARACTERS = re.compile("[\u0300-\u036f'‘’ʼ`]")
_MONEY_AMOUNT = re.compile(r"[$£€₹₦₱] ?\d[\d,.]*k?\b")
_TOKEN = re.compile(rf"[a-z]{{1,{MAX_WORD_LENGTH}}}|\d+|[.!?,;\n\"]")
_REPEATED_LETTER = re.compile(r"([a-z])\1{2,}")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics or apostrophes."""
    return _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).lower())


def tokenize_text(text: str) -> list[str]:
    """Return the words and punctuation marks of `text`, with abbreviations expanded."""
    folded_text = fold_text(text).replace("“", '"').replace("”", '"').replace("w/o", "without")
    folded_text = _REPEATED_LETTER.sub(r"\1\1", _MONEY_AMOUNT.sub(" moneyamount ", folded_text))
    return [
        word
        for token in _TOKEN.findall(folded_text)
        for word in ("0" if token.isdigit() else _SPELLINGS.get(token, token)).split(" ")
    ]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    """Return the stem of `word`. Irregular verb forms share the stem of their infinitive."""
    # A Snowball stemmer holds mutable state, so request threads cannot share an instance.
    return str(snowballstemmer.stemmer("english").stemWord(_LEMMAS.get(word, word)))
