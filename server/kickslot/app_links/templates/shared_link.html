{% extends "app_links/templates/base.html" %}
{% set page_title, page_summary = {
  "fields": ("Book this field", "See its free times and prices, and book without a phone call."),
  "tournaments": ("Follow this tournament", "See its fixtures, results, table and top scorers."),
  "matches": ("See your match", "Check the time, the place and who's playing."),
}[collection] %}
{% block title %}{{ page_title }}{% endblock %}
{% block summary %}{{ page_summary }}{% endblock %}
