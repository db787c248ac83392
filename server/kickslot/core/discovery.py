"""Every feature package uses the same file names, so entry points find its modules by name."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parents[1]


def import_feature_modules(file_pattern: str) -> list[ModuleType]:
    """Import `kickslot/*/<file_pattern>`, in alphabetical order."""
    return [
        import_module(f"kickslot.{path.parent.name}.{path.stem}")
        for path in sorted(PACKAGE_DIRECTORY.glob(f"*/{file_pattern}"))
    ]
