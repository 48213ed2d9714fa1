{% extends "base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('pages.static', filename='article.css') }}" />
{% endblock %}

{% block body %}
  <header class="masthead">
    {% include "brand.html" %}
    {% if language == "en" %}
      <a class="text-link" href="?lang=ru" lang="ru" hreflang="ru">Русский</a>
    {% else %}
      <a class="text-link" href="?lang=en" lang="en" hreflang="en">English</a>
    {% endif %}
  </header>
  <main>
    <h1>{{ title }}</h1>
    {% block content %}{% endblock %}
  </main>
  {% block footer %}{% endblock %}
{% endblock %}
