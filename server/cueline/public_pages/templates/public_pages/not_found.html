{% extends "article.html" %}

{% block content %}
  <p class="card summary">{{ labels.ask_for_link }}</p>
{% endblock %}
