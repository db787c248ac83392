"""HTML rendering. A template's name is its path inside the `kickslot` package."""

from jinja2 import Environment, PackageLoader, StrictUndefined

environment = Environment(
    loader=PackageLoader("kickslot", "."), autoescape=True, undefined=StrictUndefined
)


def render_template(template_name: str, **context: object) -> str:
    return environment.get_template(template_name).render(context)
