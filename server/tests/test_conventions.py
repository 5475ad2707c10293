"""The conventions of docs/architecture.md that neither import-linter nor ruff can check."""

import ast
from pathlib import Path

from sqlalchemy import text

from countersign.core.database import db

PACKAGE_DIRECTORY = Path(__file__).parent.parent / "countersign"
ENTRY_POINT_PATTERNS = ("api/*.py", "web_console/pages/*.py", "cli/*.py", "assistant/tools/*.py", "tasks.py")
READ_PREFIXES = ("build_", "can_", "count_", "fetch_", "find_", "get_", "has_", "is_", "list_", "load_", "require_")
MODULES = {path: ast.parse(path.read_text()) for path in PACKAGE_DIRECTORY.rglob("*.py")}


def map_called_names():
    """Map the name of each function outside the entry points to the names that it calls."""
    called_names = {}
    for path, module in MODULES.items():
        if not any(map(path.match, ENTRY_POINT_PATTERNS)):
            for function in (node for node in ast.walk(module) if isinstance(node, ast.FunctionDef)):
                calls = [node for node in ast.walk(function) if isinstance(node, ast.Call)]
                names = {ast.unparse(call.func).rpartition(".")[2] for call in calls}
                called_names.setdefault(function.name, set()).update(names)
    return called_names


def test_only_entry_points_or_commit_functions_commit():
    committing_names = [name for name, calls in map_called_names().items() if "commit" in calls]

    assert [name for name in committing_names if not name.startswith("commit_")] == []


def test_function_named_as_a_read_or_check_reaches_no_commit():
    called_names = map_called_names()
    committing_names = {"commit"}
    while callers := {name for name, calls in called_names.items() if calls & committing_names} - committing_names:
        committing_names |= callers

    assert [name for name in committing_names if name.startswith(READ_PREFIXES)] == []


def test_no_module_level_function_has_a_leading_underscore():
    names = [node.name for module in MODULES.values() for node in module.body if isinstance(node, ast.FunctionDef)]

    assert [name for name in names if name.startswith("_")] == []


def test_triggers_only_refuse_changes(app):
    statement = text("SELECT DISTINCT tgfoid::regproc::text FROM pg_trigger WHERE NOT tgisinternal")

    assert db.session.scalars(statement).all() == ["refuse_row_change"]
