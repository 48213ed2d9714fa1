<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · Cueline</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='base.css') }}" />
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='light.css') }}" media="{% block light_theme_media %}(prefers-color-scheme: light){% endblock %}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
