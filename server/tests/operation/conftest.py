import asyncio
import logging
import sys

import pytest

from farelane import cli


@pytest.fixture
def run_command(capsys, monkeypatch):
    async def run_command(*arguments):
        """Run `farelane` with `arguments`, and return its output."""
        monkeypatch.setattr(sys, "argv", ["farelane", *arguments])

        def run_main():
            try:
                cli.main()
            except SystemExit as error:
                print(f"exit: {error}")

        await asyncio.to_thread(run_main)
        return capsys.readouterr().out

    return run_command


@pytest.fixture
def restore_logging():
    """Undo `configure_logging`, whose handler would outlive the test's captured stderr."""
    yield
    logging.captureWarnings(False)
    logging.raiseExceptions = True
    logging.getLogger().handlers.clear()
    for name in ("farelane", "uvicorn"):
        logging.getLogger(name).setLevel(logging.NOTSET)
