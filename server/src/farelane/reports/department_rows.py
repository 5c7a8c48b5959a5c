"""Rolls a report's departments up their tree."""

from collections import Counter

from farelane.companies.departments import PATH_SEPARATOR, list_paths_from_root
from farelane.core.language import LocalizedText
from farelane.reports.schemas import ReportRow, ReportTotals


def roll_up_departments(own_rows: list[ReportRow]) -> list[ReportRow]:
    """Turn rows keyed by path into a tree, in which each row includes the departments below it.

    Each row precedes those below it, and siblings descend by spend. The rows at depth 0 add up to the total.
    """
    row_by_path: dict[str, ReportRow] = {row.key: row for row in own_rows if not row.key}
    for own_row in own_rows:
        for depth, path in enumerate(list_paths_from_root(own_row.key)):
            name = path.rpartition(PATH_SEPARATOR)[2]
            row = row_by_path.setdefault(
                path, ReportRow(key=path, name=LocalizedText.from_text(name), depth=depth)
            )
            for field in ReportTotals.model_fields:
                setattr(row, field, getattr(row, field) + getattr(own_row, field))

    def build_sort_key(row: ReportRow) -> list[tuple[int, str]]:
        parent_path = row.key.rpartition(PATH_SEPARATOR)[0]
        parent_key = build_sort_key(row_by_path[parent_path]) if parent_path else []
        return [*parent_key, (-row.spend_fen, row.key)]

    return sorted(row_by_path.values(), key=build_sort_key)


def list_branching_level(tree_rows: list[ReportRow]) -> list[ReportRow]:
    """Return the first level with several rows, because a tree with one root would rank only that root."""
    depth_counts = Counter(row.depth for row in tree_rows)
    depth = min((depth for depth, count in depth_counts.items() if count > 1), default=0)
    return [row for row in tree_rows if row.depth == depth]
