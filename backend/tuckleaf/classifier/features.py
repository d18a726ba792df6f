"""TF-IDF features, shared by training and inference."""

import math
import re
from collections import Counter
from collections.abc import Mapping
from itertools import pairwise


def extract_terms(text: str) -> list[str]:
    """Return the words, word pairs and character 4-grams of `text`."""
    words = re.findall(r"\w+", re.sub("['’]", "", text.casefold()))
    pairs = [f"{first} {second}" for first, second in pairwise(words)]
    fragments = [
        "#" + f"<{word}>"[index : index + 4] for word in words for index in range(len(word) - 1)
    ]
    return words + pairs + fragments


def compute_tfidf(text: str, idf_by_term: Mapping[str, float]) -> dict[str, float]:
    """Return the L2-normalised weight of each term of `text` that is in `idf_by_term`."""
    weights = {
        term: (1 + math.log(count)) * idf_by_term[term]
        for term, count in Counter(extract_terms(text)).items()
        if term in idf_by_term
    }
    norm = math.hypot(*weights.values())
    return {term: weight / norm for term, weight in weights.items()}
