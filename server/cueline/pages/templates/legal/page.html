{% extends "article.html" %}

{% block content %}
  {% set contact %}<a href="mailto:{{ operator_email }}">{{ operator_email }}</a>{% endset %}
  {% include "legal/" ~ language ~ "/" ~ slug ~ ".html" %}
{% endblock %}

{% block footer %}
  <footer>
    <nav>
      {% for page_slug, page_title in titles.items() %}
        <a class="text-link" href="/{{ page_slug }}?lang={{ language }}" {% if page_slug == slug %}aria-current="page"{% endif %}>{{ page_title }}</a>
      {% endfor %}
    </nav>
    <p class="muted">Cueline · {{ operator_email }}</p>
  </footer>
{% endblock %}
