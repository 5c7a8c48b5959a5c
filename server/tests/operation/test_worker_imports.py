import subprocess
import sys

HEAVY_LIBRARIES = {
    "PIL",
    "alembic",
    "charset_normalizer",
    "fpdf",
    "openpyxl",
    "psycopg",
    "pypdfium2",
    "xlsxwriter",
    "zxingcpp",
}


def test_worker_starts_without_the_heavy_libraries():
    """Together they would add a third to its memory. Import one where it is used."""
    script = "import sys, farelane.cli, farelane.main; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert HEAVY_LIBRARIES.intersection(module_names) == set()
