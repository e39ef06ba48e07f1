<!doctype html>
<html lang="{% block language %}pt-BR{% endblock %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Ciranda</title>
    <link rel="icon" href="{{ url_for('web.static', filename='favicon.svg') }}">
    {% for stylesheet in ["tokens.css", "base.css", "components.css"] %}
      <link rel="stylesheet" href="{{ url_for('web.static', filename=stylesheet) }}">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
