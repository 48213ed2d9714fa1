{% extends "base.html" %}

{# A TV reports the light scheme whatever the room, so wide screens stay dark. #}
{% block light_theme_media %}(prefers-color-scheme: light) and (max-width: 899px){% endblock %}

{% block head %}
  <meta name="robots" content="noindex, nofollow" />
  {% for stylesheet in ("layout.css", "bracket.css", "standings.css") %}
    <link rel="stylesheet" href="{{ url_for('.static', filename=stylesheet) }}" />
  {% endfor %}
  <script src="{{ url_for('.static', filename='page.js') }}" defer></script>
{% endblock %}

{% block body %}
  <div id="content" data-url="{{ content_url }}" data-page-label="{{ labels.page }}">
    {% include "public_pages/content.html" %}
  </div>
  <div class="follow">
    <div>
      {% include "brand.html" %}
      <p class="muted tv-only">{{ labels.scan_to_follow }}</p>
      <a class="button" href="{{ content.app_link }}">{{ labels.open_in_app }}</a>
    </div>
    <img class="qr-code tv-only" src="{{ qr_code_url }}" alt="{{ labels.scan_to_follow }}" />
  </div>
  <p id="connection-warning" role="status" hidden>{{ labels.reconnecting }}</p>
{% endblock %}
