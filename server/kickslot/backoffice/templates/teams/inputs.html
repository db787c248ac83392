{% set ghost = team or {} %}
{{ forms.input("name", "Name", ghost.name) }}
{{ forms.select("regionId", "Region", regions, ghost.region_id, true) }}
{{ forms.select("color", "Colour", colors, ghost.color or "slate", true) }}
{{ forms.input("contact", "Contact", ghost.contact, "A name and a phone number or email. Only admins see it.") }}
