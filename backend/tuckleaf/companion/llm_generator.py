"""The optional generator: the operator's llama.cpp server words the same observations."""

import asyncio
import json
import re
import time
from collections.abc import Iterator, Sequence
from typing import Any

import httpx

from tuckleaf.companion.context import Context
from tuckleaf.companion.draft import Draft
from tuckleaf.companion.lexicon import STOP_WORDS
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.rendering import get_template_id, join_parts
from tuckleaf.companion.template_generator import TemplateGenerator
from tuckleaf.companion.text import DATA_DIRECTORY, fold_text, split_words
from tuckleaf.companion.types import QuoteSegment, Segment, TextSegment

TIMEOUT_SECONDS = 10.0
_ATTEMPT_COUNT = 2
_OBSERVATION_COUNT = 3
_EARLIER_MESSAGE_COUNT = 3
_MAX_FIELD_LENGTH = 220
_TEXT_FIELDS = ("opening", "observation", "question")
_SYSTEM_PROMPT = (DATA_DIRECTORY / "prompt.txt").read_text(encoding="utf-8")
_NUMBER = re.compile(r"\b(?:\d+|twice|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\b")
_COPIED_RUN_WORDS = 4


class ModelUnavailableError(Exception):
    """The model server refused, failed or ran past the deadline."""


def _build_schema(quote_ids: list[str]) -> dict[str, Any]:
    text = {"type": "string", "minLength": 1, "maxLength": _MAX_FIELD_LENGTH}
    quote_id = {"type": "string", "enum": quote_ids}
    properties = {"opening": text, "observation": text, "quoteId": quote_id, "question": text}
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def _list_word_runs(text: str) -> set[tuple[str, ...]]:
    words = split_words(fold_text(text))
    runs = zip(*(words[offset:] for offset in range(_COPIED_RUN_WORDS)), strict=False)
    return {run for run in runs if not STOP_WORDS.issuperset(run)}


class LlmGenerator:
    """The model picks a quote by id and never writes one, so quotes stay verbatim."""

    def __init__(
        self, context: Context, model_url: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._context = context
        self._url = f"{model_url.rstrip('/')}/v1/chat/completions"
        self._deadline = time.monotonic() + timeout_seconds
        self._evidence: dict[str, tuple[Observation, QuoteSegment, str]] = {}

    def generate_drafts(self, ranked: Sequence[Observation]) -> Iterator[Draft]:
        """Yield the usable results of two attempts. Raises ModelUnavailableError."""
        drafts = map(self._parse_draft, self.request_completions(ranked))
        return (draft for draft in drafts if draft)

    def request_completions(self, ranked: Sequence[Observation]) -> Iterator[str]:
        """Yield the raw text of each attempt, requesting the second only if it is consumed."""
        templates = TemplateGenerator(self._context)
        for index, observation in enumerate(ranked[:_OBSERVATION_COUNT]):
            segments = templates.render_observation(observation)
            for segment in segments:
                if not isinstance(segment, QuoteSegment) or segment.display != "card":
                    continue
                if segment.entry_id == observation.entry.source.id:
                    finding = "".join(part.text for part in segments)
                    self._evidence[f"q{index}"] = (observation, segment, finding)
        for attempt in range(_ATTEMPT_COUNT if self._evidence else 0):
            yield asyncio.run(self._post_completion(self._build_body(attempt)))

    async def _post_completion(self, body: dict[str, Any]) -> str:
        """Return the completion's text. httpx has no total timeout, so asyncio enforces it."""
        try:
            async with (
                asyncio.timeout(self._deadline - time.monotonic()),
                httpx.AsyncClient(timeout=None, trust_env=False) as client,  # noqa: S113
            ):
                response = await client.post(self._url, json=body)
            return str(response.raise_for_status().json()["choices"][0]["message"]["content"])
        except (TimeoutError, httpx.HTTPError, ValueError, LookupError, TypeError) as error:
            raise ModelUnavailableError(type(error).__name__) from None

    def _build_body(self, attempt: int) -> dict[str, Any]:
        context, request = self._context, self._context.request
        document = {
            "person": {"name": request.name, "role": request.role},
            "earlierMessages": [t.message[:300] for t in request.turns[-_EARLIER_MESSAGE_COUNT:]],
            "message": request.message,
            "intent": context.intent,
            "isDangerous": context.is_dangerous,
            "observations": [
                {"quoteId": quote_id, "quote": quote.text, "finding": finding}
                for quote_id, (_, quote, finding) in self._evidence.items()
            ],
        }
        schema = {"name": "reply", "strict": True, "schema": _build_schema(list(self._evidence))}
        return {
            "messages": [
                {"role": "system", "content": _SYSTEM_PROMPT},
                {"role": "user", "content": json.dumps(document, ensure_ascii=False)},
            ],
            "response_format": {"type": "json_schema", "json_schema": schema},
            "seed": (request.seed + attempt) % 2**31,
            "temperature": 0.6,
            "max_tokens": 800,
        }

    def _parse_draft(self, content: str) -> Draft | None:
        """Return None for malformed output, an unsupported number, copied text or a repeat."""
        try:
            fields = json.loads(content)
            opening, statement, question = (fields[key].strip() for key in _TEXT_FIELDS)
            observation, quote, finding = self._evidence[fields["quoteId"]]
        except (ValueError, LookupError, TypeError, AttributeError):
            return None
        own_text = f"{opening} {statement} {question}"
        supported_numbers = _NUMBER.findall(fold_text(f"{finding} {self._context.request.message}"))
        entry_runs = _list_word_runs(" ".join(e.source.text for e in observation.quoted_entries))
        question_id = get_template_id(question)
        if (
            not set(_NUMBER.findall(fold_text(own_text))) <= set(supported_numbers)
            or _list_word_runs(own_text) & entry_runs
            or question_id in self._context.list_used("question")
        ):
            return None
        parts: list[list[Segment]] = [
            [TextSegment(opening)],
            [TextSegment(statement), quote],
            [TextSegment(question)],
        ]
        return Draft(join_parts(parts), "llm", observation, question_id)
