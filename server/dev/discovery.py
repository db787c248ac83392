from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    search_path = import_module(package_name).__path__
    return [import_module(f"{package_name}.{module.name}") for module in iter_modules(search_path)]
