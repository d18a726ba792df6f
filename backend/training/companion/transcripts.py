"""Print conversations: `python -m training.companion.transcripts [diaries.json]`."""

import argparse
from pathlib import Path

from training.companion.conversations import (
    SAMPLE_DIARIES_PATH,
    TODAY,
    build_request,
    load_diaries,
    run_conversation,
)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("path", nargs="?", type=Path, default=SAMPLE_DIARIES_PATH)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--model-url", help="address of a llama-server")
    parser.add_argument("--entries", action="store_true", help="print each diary's entries")
    parser.add_argument("--debug", action="store_true", help="print intents and observations")
    arguments = parser.parse_args()
    for index, diary in enumerate(load_diaries(arguments.path)):
        request = build_request(diary, arguments.seed + index)
        print(f"## {request.name} ({request.role}), today {TODAY}\n")
        for entry in request.entries if arguments.entries else ():
            print(f"- {entry.local_date} [feeling {entry.feeling}] {entry.text}")
        for turn, reply in run_conversation(request, diary["messages"], arguments.model_url):
            print(f"\nUser: {turn.message}")
            if arguments.debug:
                keys = ("intent", "concern", "observation", "generator")
                print(f"[{' '.join(str(reply.metadata.get(key)) for key in keys)}]")
            card = f" [support card: {reply.crisis_kind}]" if reply.is_crisis else ""
            print(f"Wren:{card} {reply.text}")
        print()


if __name__ == "__main__":
    main()
