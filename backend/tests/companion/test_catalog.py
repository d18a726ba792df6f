"""The data files, and their agreement with the trained model."""

import re
from pathlib import Path

import numpy as np

from tuckleaf.companion.catalog import CONCERNS, DETAILS
from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.model import LABELS_BY_HEAD, MODEL_PATH
from tuckleaf.companion.openings import OPENINGS
from tuckleaf.companion.questions import QUESTIONS
from tuckleaf.companion.text import fold_text, load_data, split_sentences

APP_TEXT_PATH = Path(__file__).parents[3] / "mobile/src/i18n/en/reflection.js"


def list_questions():
    groups = [*QUESTIONS.values(), *(detail.questions for detail in DETAILS.values())]
    groups += [concern.questions + concern.danger_questions for concern in CONCERNS.values()]
    return [question for group in groups for question in group]


def list_statements():
    data = load_data("observations")
    groups = [*OPENINGS.values(), *data["sentences"].values(), data["notes"].values()]
    groups += [detail.remarks for detail in DETAILS.values()]
    groups += [concern.openings + concern.danger_openings for concern in CONCERNS.values()]
    groups += [concern.remarks + concern.good_remarks for concern in CONCERNS.values()]
    templates = [template for group in groups for template in group]
    labelled = [template for template in templates if "label}" in template]
    labels = [detail.label for detail in DETAILS.values()]
    return templates + [
        re.sub(r"\{\w*label\}", label, text) for text in labelled for label in labels
    ]


def fill_slots(template):
    text = re.sub(r"\{\w*card\}", "QUOTE.", template.replace("{note}", ""))
    text = re.sub(r"\{(\w*phrase|words?|echo|judgement)\}", "QUOTE", text)
    text = re.sub(r"(^|[,.] |\b(?:that|but|and|see|notice) )\{name\} ", r"\1he ", text)
    text = re.sub(r"\{\w*date\}", "8 January", text).replace("{gap}", "two days later")
    return re.sub(r"\{\w+\}", "x", text)


def test_there_are_at_least_250_distinct_questions():
    assert len(set(list_questions())) >= 250


def test_no_template_holds_an_opinion():
    texts = map(fill_slots, list_questions() + list_statements())
    sentences = {sentence for text in texts for sentence in split_sentences(text)}
    assert {text: find_directive(text) for text in sentences if find_directive(text)} == {}


def test_every_detail_has_a_remark_that_needs_no_phrase():
    assert [key for key, detail in DETAILS.items() if "{phrase}" in detail.remarks[-1]] == []


def test_model_was_trained_on_the_current_classes():
    expected = [str(label) for labels in LABELS_BY_HEAD.values() for label in labels]
    assert np.load(MODEL_PATH)["labels"].tolist() == expected


def test_every_message_that_the_app_suggests_has_a_fixed_concern():
    source = APP_TEXT_PATH.read_text(encoding="utf-8")
    openers = re.findall(r"'([^']+)'", re.search(r"openers: \{(.*?)\}", source, re.DOTALL)[1])
    groups = load_data("openings")["suggestions"]
    replies = [text for key, texts in groups.items() if key != "self_harm" for text in texts]
    assert {fold_text(text) for text in openers + replies} == load_data("suggested_messages").keys()
